import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable, useThemeColors } from '../../../components/ui';

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete: () => void;
  /** Reports true from the start of a swipe until the row has closed again. */
  onSwipeChange: (isSwiped: boolean) => void;
}

export function SwipeToDelete({
  onDelete,
  onSwipeChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const colors = useThemeColors();
  const [isSwiped, setIsSwiped] = useState(false);

  function changeSwipeState(nextIsSwiped: boolean): void {
    setIsSwiped(nextIsSwiped);
    onSwipeChange(nextIsSwiped);
  }

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <View style={[styles.action, isSwiped && { backgroundColor: colors.destructiveFill }]}>
        {isSwiped && (
          <Touchable
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
            style={styles.button}
          >
            <Icon name="trash-2" size={18} color="onBrand" />
            <Text variant="badge" color="onBrand">
              Delete
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => changeSwipeState(true)}
      onSwipeableClose={() => changeSwipeState(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 84 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
