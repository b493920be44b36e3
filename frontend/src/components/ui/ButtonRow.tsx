import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Flex';

/** Shares a row between buttons, the main one last, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const lastIndex = Children.count(children) - 1;
  return (
    <Row gap="md" canWrap>
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View style={[styles.cell, index === lastIndex && styles.mainCell]}>{child}</View>
          )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
  // Takes nearly all the free width, unless the buttons wrap and each fills its own line.
  mainCell: { flexGrow: 100, minWidth: '32%' },
});
