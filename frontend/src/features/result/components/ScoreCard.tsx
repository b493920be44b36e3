import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { getScoreBand } from '../../../../constants/scoreBands';
import { TEXT_VARIANTS } from '../../../../constants/typography';
import { Card, Column, Fact, ProgressRing, Text } from '../../../components/ui';
import { formatDuration } from '../../../formatting/formatDuration';
import { StagedEntrance } from './StagedEntrance';

const HEADLINES = { low: 'Keep at it', medium: 'Getting there', high: 'Well traced' };

function getHeadline(percent: number): string {
  return percent === 100 ? 'Flawless run' : HEADLINES[getScoreBand(percent)];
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
