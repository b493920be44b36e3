import type { Lang, TraceStep } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../../../constants/colors';
import { Text } from '../../../components/ui';
import { describeStep, getStepPhrase } from '../describeStep';
import { usePeakHeight } from '../hooks/usePeakHeight';
import { usePlayback } from '../hooks/usePlayback';

function getResultColor({ isConditionTrue }: TraceStep): ColorName {
  if (isConditionTrue === null) {
    return 'text';
  }
  return isConditionTrue ? 'correct' : 'warning';
}

/** The current statement with its values filled in: "Line 3: s = 10 + 4 * 2 = 18". */
export function StepExpression({ lang }: { lang: Lang }): ReactElement {
  const step = usePlayback(state => state.step);
  const [minHeight, recordLayout] = usePeakHeight();
  const { prefix, connector, result } = getStepPhrase(step);
  return (
    <View accessible role="group" aria-label={describeStep(step, lang)} style={{ minHeight }}>
      <Text variant="small" color="secondaryText" onLayout={recordLayout} style={styles.sentence}>
        {`Line ${step.lines.first}:  ${prefix}`}
        <Text font="code" style={styles.code}>
          {step.expression}
        </Text>
        <Text
          variant="small"
          font={connector === ' = ' ? 'code' : 'regular'}
          color="secondaryText"
          style={styles.sentence}
        >
          {connector}
        </Text>
        <Text font="codeBold" color={getResultColor(step)} style={styles.code}>
          {result}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { lineHeight: 22 },
  code: { fontSize: 15, lineHeight: 22 },
});
