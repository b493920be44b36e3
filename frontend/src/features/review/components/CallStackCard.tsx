import type { TraceFrame } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { Card, Icon, Row, Text, useThemeColors } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';

interface FrameRowProps {
  frame: TraceFrame;
  isRunning: boolean;
}

function getFrameStatus({ frame, isRunning }: FrameRowProps): { status: string; tone: Tone } {
  if (frame.returnValue !== null) {
    return { status: `returns ${frame.returnValue}`, tone: 'correct' };
  }
  return isRunning ? { status: 'running', tone: 'accent' } : { status: 'waiting', tone: 'neutral' };
}

const FrameRow = memo(function FrameRow({ frame, isRunning }: FrameRowProps): ReactElement {
  const colors = useThemeColors();
  const { status, tone } = getFrameStatus({ frame, isRunning });
  const { foreground, background } = TONES[tone];
  const argumentList = frame.arguments.map(({ name, value }) => `${name} = ${value}`).join(', ');
  const call = `${frame.functionName}(${argumentList})`;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${call}, ${status}`}
      gap="sm"
      style={[styles.frame, { backgroundColor: colors[background] }]}
    >
      <Text variant="small" font={isRunning ? 'codeBold' : 'code'} style={styles.flexible}>
        {call}
      </Text>
      <Text variant="caption" font={isRunning ? 'semibold' : 'regular'} color={foreground}>
        {status}
      </Text>
    </Row>
  );
});

/** The active calls, innermost first, so that the running one stays next to its variables. */
export function CallStackCard({ frames }: { frames: readonly TraceFrame[] }): ReactElement {
  const rows = frames.map((frame, index) => (
    <FrameRow key={index} frame={frame} isRunning={index === frames.length - 1} />
  ));
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name="layers" size={16} color="secondaryText" />
        <Text variant="caption" color="secondaryText" style={styles.flexible}>
          Call stack
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatCount(frames.length, 'call')}
        </Text>
      </Row>
      <View role="list" aria-label="Call stack" style={styles.frames}>
        {rows.reverse()}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.md, paddingTop: SPACING.sm },
  frames: { gap: 3 },
  frame: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
  flexible: { flex: 1 },
});
