import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton, ScreenHeader } from '../../../components/ui';

/** Shows `children` in the width that the title leaves free. */
export function ReviewHeader({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenHeader
      title="Step through"
      leading={<BackButton />}
      trailing={<View style={styles.trailing}>{children}</View>}
    />
  );
}

const styles = StyleSheet.create({
  // The title grows too, by a factor of 1.
  trailing: { flex: 100, alignItems: 'flex-end' },
});
