import { diagnoseAnswer, parseQuestion, type Trace } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Column, Text } from '../../../components/ui';
import { usePlayback } from '../hooks/usePlayback';
import { findMisreadStep } from '../tracePosition';
import { AnswerTiles, type AnswerTilesProps } from './AnswerTiles';
import { DiagnosisCard } from './DiagnosisCard';

interface TaskSummaryProps extends AnswerTilesProps {
  trace: Trace;
}

/** The question, the answers, and the misconception that explains a wrong one. */
export function TaskSummary({ trace, ...tileProps }: TaskSummaryProps): ReactElement {
  const { task, answer } = tileProps;
  const seekTo = usePlayback(state => state.seekTo);
  const diagnosis = diagnoseAnswer(task, answer?.given ?? '');
  const position = diagnosis && findMisreadStep(trace, diagnosis);
  return (
    <Column gap="sm">
      <Text role="heading" variant="heading">
        {parseQuestion(task.question).prompt}
      </Text>
      <AnswerTiles {...tileProps} />
      {diagnosis && (
        <DiagnosisCard
          diagnosis={diagnosis}
          onShowLine={position ? () => seekTo(position) : undefined}
        />
      )}
    </Column>
  );
}
