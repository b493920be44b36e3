import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONES } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { Card, Icon, Row, Text } from '../../../components/ui';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';

interface AnswerTileProps {
  label: string;
  value: string;
  isCorrect: boolean;
}

function AnswerTile({ label, value, isCorrect }: AnswerTileProps): ReactElement {
  const { foreground, background } = isCorrect ? TONES.correct : TONES.warning;
  const text = formatInlineAnswer(value);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${text || 'No answer'}${isCorrect ? '' : ', incorrect'}`}
      color={background}
      style={styles.tile}
    >
      <Row gap="xs">
        <Icon name={isCorrect ? 'check' : 'x'} size={14} color={foreground} />
        <Text variant="caption" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text font={text === '' ? 'semibold' : 'codeBold'} color={foreground}>
        {text || 'No answer'}
      </Text>
    </Card>
  );
}

export interface AnswerTilesProps {
  task: GeneratedTask;
  answer?: { given: string; correct: boolean };
  /** Names the given answer. */
  givenLabel?: string;
}

export function AnswerTiles({
  task,
  answer,
  givenLabel = 'Your answer',
}: AnswerTilesProps): ReactElement {
  return (
    <Row gap="sm" canWrap style={styles.tiles}>
      {answer && <AnswerTile label={givenLabel} value={answer.given} isCorrect={answer.correct} />}
      <AnswerTile
        label={task.questionKind === 'output' ? 'Correct output' : 'Correct answer'}
        value={task.expected}
        isCorrect
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 2, padding: SPACING.md },
  label: { flexShrink: 1 },
});
