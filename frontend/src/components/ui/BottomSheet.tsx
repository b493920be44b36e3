import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../../constants/layout';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { BottomPanel } from './ScreenFooter';
import { Text } from './Text';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
}

/** Open while it is mounted. It adds no horizontal padding to `children`, which suits ListRows. */
export function BottomSheet({ title, onDismiss, children }: BottomSheetProps): ReactElement {
  return (
    <Overlay label={title} onDismiss={onDismiss} style={styles.overlay}>
      <BottomPanel>
        <Row style={styles.header}>
          <Column isFlexible style={styles.title}>
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <IconButton icon="x" label="Close" onPress={onDismiss} />
        </Row>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
          <View style={CONTENT_COLUMN}>{children}</View>
        </ScrollView>
      </BottomPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  scrollView: { flexGrow: 0 },
  header: { ...CONTENT_COLUMN, padding: SPACING.sm, paddingLeft: SPACING.lg },
  title: { paddingVertical: SPACING.sm },
});
