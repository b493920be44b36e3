import type { ReactElement, ReactNode } from 'react';

import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { BackButton, Column, HeaderBar, ProgressBar, Row, Text } from '../../../components/ui';

interface TaskHeaderProps {
  taskIndex: number;
  taskCount: number;
  answerCount: number;
  closeLabel: string;
  onClose: () => void;
  trailing?: ReactNode;
}

export function TaskHeader({
  taskIndex,
  taskCount,
  answerCount,
  closeLabel,
  onClose,
  trailing,
}: TaskHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <BackButton icon="x" label={closeLabel} onPress={onClose} />
      <Row
        accessible
        role="progressbar"
        aria-label={`Task ${taskIndex + 1} of ${taskCount}`}
        aria-valuemin={0}
        aria-valuemax={taskCount}
        aria-valuenow={answerCount}
        gap="md"
        isFlexible
      >
        <Column isFlexible>
          <ProgressBar percent={(100 * answerCount) / taskCount} color="scoreMedium" height={8} />
        </Column>
        <Text variant="label" font="bold" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
          {taskIndex + 1} / {taskCount}
        </Text>
      </Row>
      {trailing}
    </HeaderBar>
  );
}
