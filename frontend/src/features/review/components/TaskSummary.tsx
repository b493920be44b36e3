import { diagnoseAnswer, parseQuestion, type Trace } from '@dry-run/engine';
import { memo, useMemo, type ReactElement } from 'react';

import { Column, Text } from '../../../components/ui';
import { findMisreadStep, type TracePosition } from '../tracePosition';
import { AnswerTiles, type AnswerTilesProps } from './AnswerTiles';
import { DiagnosisCard } from './DiagnosisCard';

interface TaskSummaryProps extends AnswerTilesProps {
  trace: Trace;
  onSeek: (position: TracePosition) => void;
}

/** The question, the answers, and the misconception that explains a wrong one. */
export const TaskSummary = memo(function TaskSummary({
  trace,
  onSeek,
  ...tileProps
}: TaskSummaryProps): ReactElement {
  const { task, answer } = tileProps;
  const given = answer?.given ?? '';
  const diagnosis = useMemo(() => diagnoseAnswer(task, given), [task, given]);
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
          onShowLine={position ? () => onSeek(position) : undefined}
        />
      )}
    </Column>
  );
});
