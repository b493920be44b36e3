import {
  MAX_TASK_COUNT,
  MAX_TIME_LIMIT_MIN,
  MIN_TASK_COUNT,
  MIN_TIME_LIMIT_MIN,
  type TestSettings,
} from '@dry-run/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  Column,
  FieldError,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  SegmentedControl,
  Stepper,
  SwitchRow,
  TextField,
} from '../../../components/ui';
import { LanguageChecklist } from '../../languages/components/LanguageChecklist';
import { TopicsHeader } from '../../task/components/TopicsHeader';
import { DIFFICULTY_SEGMENTS } from '../../task/difficultySegments';
import { DEFAULT_TIME_LIMIT_MIN } from '../initialSettings';
import { ClosingChoice } from './ClosingChoice';
import { TopicChecklist } from './TopicChecklist';

interface FieldProps {
  control: Control<TestSettings>;
}

export function TitleField({ control }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      label="Title"
      placeholder="For example: Loops check, 9B"
      returnKeyType="done"
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function TopicsField({ control }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'topics' });
  return (
    <>
      <TopicsHeader topics={field.value} onChange={field.onChange} />
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <TopicChecklist topics={field.value} onChange={field.onChange} />
    </>
  );
}

export function LanguagesField({ control }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'langs' });
  return (
    <>
      <SectionHeader title="Languages" />
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <LanguageChecklist langs={field.value} onChange={field.onChange} />
    </>
  );
}

export function TaskFields({ control }: FieldProps): ReactElement {
  const { field: count } = useController({ control, name: 'count' });
  const { field: difficulty } = useController({ control, name: 'difficulty' });
  const { field: shuffle } = useController({ control, name: 'shuffle' });
  return (
    <>
      <SectionHeader title="Tasks" />
      <ListGroup>
        <ListRow
          title="Task count"
          subtitle={`From ${MIN_TASK_COUNT} to ${MAX_TASK_COUNT}`}
          trailing={
            <Stepper
              unit="tasks"
              value={count.value}
              min={MIN_TASK_COUNT}
              max={MAX_TASK_COUNT}
              onChange={count.onChange}
            />
          }
        />
        <ListRow
          title="Difficulty"
          subtitle={
            <Column style={styles.difficulty}>
              <SegmentedControl
                label="Difficulty"
                segments={DIFFICULTY_SEGMENTS}
                value={difficulty.value}
                onChange={difficulty.onChange}
              />
            </Column>
          }
        />
        <SwitchRow
          title="Shuffle per student"
          subtitle={
            shuffle.value
              ? 'Each student gets their own numbers and order, and sees the answers after submitting'
              : 'Everyone gets the same tasks, and sees the answers after the test closes'
          }
          isOn={shuffle.value}
          onChange={shuffle.onChange}
        />
      </ListGroup>
    </>
  );
}

export function TimeLimitField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'timeLimitMin' });
  const isTimed = field.value > 0;
  return (
    <>
      <SectionHeader title="Time" />
      <ListGroup>
        <SwitchRow
          title="Time limit"
          subtitle={isTimed ? 'Each student’s timer starts when they do' : 'No limit'}
          isOn={isTimed}
          onChange={isOn => field.onChange(isOn ? DEFAULT_TIME_LIMIT_MIN : 0)}
        />
        {isTimed && (
          <ListRow
            title="Minutes"
            subtitle={`From ${MIN_TIME_LIMIT_MIN} to ${MAX_TIME_LIMIT_MIN}`}
            trailing={
              <Stepper
                unit="minutes"
                value={field.value}
                min={MIN_TIME_LIMIT_MIN}
                max={MAX_TIME_LIMIT_MIN}
                onChange={field.onChange}
              />
            }
          />
        )}
      </ListGroup>
    </>
  );
}

interface ClosingFieldProps extends FieldProps {
  isPublished?: boolean;
}

export function ClosingField({ control, isPublished = false }: ClosingFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'openUntil' });
  const timeLimitMin = useWatch({ control, name: 'timeLimitMin' });
  const isDateRemoved = fieldState.isDirty && field.value === null;
  return (
    <>
      <ClosingChoice
        timeLimitMin={timeLimitMin}
        openUntil={field.value}
        onChange={field.onChange}
      />
      {isPublished && isDateRemoved && timeLimitMin > 0 && (
        <Notice
          title="Saving may close the test"
          message="If everyone who has started is already out of time, it closes at once and for good."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  difficulty: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
