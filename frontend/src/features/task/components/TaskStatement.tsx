import type { StudentTask } from '@dry-run/domain';
import { parseQuestion } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Column, Text } from '../../../components/ui';
import { usePreference } from '../../preferences/preferencesStore';
import { CodeListing } from './CodeListing';
import { InputTableCard } from './InputTableCard';
import { TaskBadges } from './TaskBadges';

interface TaskStatementProps {
  /** A task without `runnableSource`, as in a running test, has no Copy button. */
  task: StudentTask & { runnableSource?: string };
  /** Shrinks the question and omits the badges, so that more of the listing is in view. */
  isCompact?: boolean;
}

/** The question and its listing. */
export function TaskStatement({ task, isCompact = false }: TaskStatementProps): ReactElement {
  const fontSize = usePreference('fontSize');
  const { prompt, answerHint, inputTable } = parseQuestion(task.question);
  return (
    <Column gap={isCompact ? 'sm' : 'md'}>
      <Column gap="sm">
        {!isCompact && <TaskBadges task={task} />}
        <Column>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            {prompt}
          </Text>
          {answerHint !== null && (
            <Text variant="small" color="secondaryText">
              {answerHint}
            </Text>
          )}
        </Column>
      </Column>
      {inputTable && <InputTableCard {...inputTable} />}
      <CodeListing
        code={task.code}
        lang={task.lang}
        fontSize={fontSize}
        runnableSource={task.runnableSource}
      />
    </Column>
  );
}
