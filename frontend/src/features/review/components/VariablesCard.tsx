import type { Lang } from '@dry-run/engine';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Card, Row } from '../../../components/ui';
import { usePlayback } from '../hooks/usePlayback';
import { collectScalarSlots, getFunctionName } from '../scalarSlots';
import { CellLegend } from './ArrayCell';
import { ArrayView, listCells } from './ArrayView';
import { ScalarTile } from './ScalarTile';
import { StepExpression } from './StepExpression';

/** With less free width beside a matrix, the scalars move below it. */
const MIN_SCALARS_WIDTH = 104;

function Variables(): ReactElement {
  const run = usePlayback(state => state.run);
  const step = usePlayback(state => state.step);
  const { fontScale } = useWindowDimensions();
  const slotsByFunction = useMemo(() => collectScalarSlots(run), [run]);
  const slots = [...(slotsByFunction.get(getFunctionName(step)) ?? [])];
  const scalars = step.variables.filter(variable => variable.kind === 'scalar');
  const arrays = step.variables.filter(variable => variable.kind !== 'scalar');
  const writtenCell = arrays.flatMap(listCells).find(cell => cell.isWritten);
  return (
    <>
      {arrays.length + slots.length > 0 && (
        <Row gap="sm" canWrap style={styles.variables}>
          {arrays.map(variable => (
            <ArrayView key={variable.name} variable={variable} />
          ))}
          {slots.length > 0 && (
            <Row canWrap style={[styles.scalars, { flexBasis: MIN_SCALARS_WIDTH * fontScale }]}>
              {slots.map(([name, maxValueLength]) => (
                <ScalarTile
                  key={name}
                  name={name}
                  maxValueLength={maxValueLength}
                  variable={scalars.find(scalar => scalar.name === name)}
                />
              ))}
            </Row>
          )}
        </Row>
      )}
      {arrays.length > 0 && <CellLegend replacedValue={writtenCell?.previousValue ?? null} />}
    </>
  );
}

export function VariablesCard({ lang }: { lang: Lang }): ReactElement {
  return (
    <Card style={styles.card}>
      <StepExpression lang={lang} />
      <Variables />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  variables: { alignItems: 'flex-end' },
  scalars: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
