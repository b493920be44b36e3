import {
  Children,
  isValidElement,
  useDeferredValue,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../constants/layout';
import { Divider } from './Divider';
import { useThemeColors } from './useThemeColors';

/** About a screenful. Further rows render after the first paint. */
const INITIAL_ROW_COUNT = 10;

interface ListCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** The background of one row of a group. A virtualised list uses it directly. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  const maxRowCount = useDeferredValue(Math.max(rows.length, INITIAL_ROW_COUNT), INITIAL_ROW_COUNT);
  return (
    <View>
      {rows.slice(0, maxRowCount).map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
