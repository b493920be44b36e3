import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { BottomSheet, Card, Column, SectionHeader } from '../../../components/ui';
import { TaskStatement } from '../../task/components/TaskStatement';
import type { GivenAnswer } from '../givenAnswers';
import { GivenAnswerList, GivenAnswerText } from './GivenAnswerList';

interface GivenAnswerSectionProps {
  title: string;
  answers: readonly GivenAnswer[];
}

/** Lists answers that have no verdict. Each opens its task, read-only. */
export function GivenAnswerSection({
  title,
  answers,
}: GivenAnswerSectionProps): ReactElement | null {
  const [openAnswer, setOpenAnswer] = useState<GivenAnswer | null>(null);
  if (answers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <GivenAnswerList answers={answers} onSelect={setOpenAnswer} />
      {openAnswer && (
        <BottomSheet
          title={`Task ${openAnswer.taskIndex + 1}`}
          onDismiss={() => setOpenAnswer(null)}
        >
          <Column gap="md" style={styles.task}>
            <TaskStatement task={openAnswer.task} isCompact />
            <Card color="fill">
              <GivenAnswerText given={openAnswer.given} variant="body" />
            </Card>
          </Column>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  task: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
