import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { TEXT_VARIANTS } from '../../../../constants/typography';
import { Card, Column, Fact, ProgressRing, Text } from '../../../components/ui';
import { formatDuration } from '../../../formatting/formatDuration';
import { StagedEntrance } from './StagedEntrance';

function getHeadline(percent: number): string {
  if (percent === 100) {
    return 'Flawless run';
  }
  if (percent >= 75) {
    return 'Well traced';
  }
  return percent >= 50 ? 'Getting there' : 'Keep at it';
}

interface ScoreCardProps extends PropsWithChildren {
  correctCount: number;
  taskCount: number;
  durationSec: number;
  /** Defaults to a few words of encouragement that suit the score. */
  headline?: string;
}

/** `children`, such as badges, follow the time taken. */
export function ScoreCard({
  correctCount,
  taskCount,
  durationSec,
  headline,
  children,
}: ScoreCardProps): ReactElement {
  const percent = (100 * correctCount) / taskCount;
  return (
    <StagedEntrance stageIndex={0}>
      <Card style={styles.card}>
        <Column accessible role="img" aria-label={`Score: ${correctCount} of ${taskCount}`}>
          <ProgressRing percent={percent} size={104}>
            <Text variant="display" allowFontScaling={false}>
              {correctCount}
              <Text color="secondaryText" allowFontScaling={false} style={styles.taskCount}>
                /{taskCount}
              </Text>
            </Text>
          </ProgressRing>
        </Column>
        <Column gap="xs" style={styles.details}>
          <Text role="heading" variant="title">
            {headline ?? getHeadline(percent)}
          </Text>
          <Fact icon="clock" label={formatDuration(durationSec)} />
          {children}
        </Column>
      </Card>
    </StagedEntrance>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  // Android applies a nested Text's lineHeight to the whole line.
  taskCount: { lineHeight: TEXT_VARIANTS.display.lineHeight },
  details: { flex: 1, alignItems: 'flex-start' },
});
