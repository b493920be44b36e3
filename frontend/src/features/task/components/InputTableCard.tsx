import type { InputTable } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { AutoScrollView } from '../../../components/AutoScrollView';
import { Text, useThemeColors } from '../../../components/ui';

interface TableColumnProps {
  heading: string;
  cells: readonly string[];
  isNameColumn?: boolean;
}

function TableColumn({ heading, cells, isNameColumn = false }: TableColumnProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <Text
        variant="caption"
        color="secondaryText"
        style={[styles.cell, { backgroundColor: colors.fill }]}
      >
        {heading}
      </Text>
      {cells.map((cell, index) => (
        <View key={index} style={{ borderTopWidth: 1, borderColor: colors.border }}>
          <Text
            font={isNameColumn ? 'codeBold' : 'code'}
            color={isNameColumn ? 'accent' : 'text'}
            style={styles.cell}
          >
            {cell}
          </Text>
        </View>
      ))}
    </>
  );
}

/** Shows a question's inputs with one column per run, which keeps the listing in view. */
export function InputTableCard({ columns: names, rows: runs }: InputTable): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.table, { borderColor: colors.border, backgroundColor: colors.surface }]}>
      <AutoScrollView horizontal cueColor="surface" contentContainerStyle={styles.runs}>
        <View aria-hidden>
          <TableColumn heading="Run" cells={names} isNameColumn />
        </View>
        <View role="list" aria-label="Inputs" style={styles.runs}>
          {runs.map((values, runIndex) => (
            <View
              key={runIndex}
              accessible
              role="listitem"
              aria-label={`Run ${runIndex + 1}: ${names.join(', ')} = ${values.join(', ')}`}
              style={[styles.run, { borderColor: colors.border }]}
            >
              <TableColumn heading={String(runIndex + 1)} cells={values} />
            </View>
          ))}
        </View>
      </AutoScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.button },
  runs: { flexGrow: 1, flexDirection: 'row' },
  run: { flexGrow: 1, borderLeftWidth: 1 },
  cell: { paddingHorizontal: 6, paddingVertical: SPACING.xs, textAlign: 'center' },
});
