import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Flex';

/** Shares a row between buttons, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="md" canWrap>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '38%', maxWidth: '100%' },
});
