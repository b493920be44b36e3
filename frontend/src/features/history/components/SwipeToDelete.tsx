import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { Icon, Text, Touchable, useThemeColors } from '../../../components/ui';

function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.destructiveFill }]}
    >
      <Icon name="trash-2" size={18} color="onBrand" />
      <Text variant="badge" color="onBrand" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
        Delete
      </Text>
    </Touchable>
  );
}

interface SwipeToDeleteProps {
  /** Changes when the list recycles this row for another item, which closes it. */
  itemId: string;
  onDelete: () => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed again. */
  children: (isSwiped: boolean) => ReactElement;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const colors = useThemeColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const closeSwipedRow = useEffectEvent(() => {
    if (isSwiped) {
      swipeable.current?.close();
    }
  });
  useEffect(() => closeSwipedRow(), [itemId]);

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={styles.action}>{isSwiped && <DeleteButton onPress={requestDeletion} />}</View>
      )}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 84 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
