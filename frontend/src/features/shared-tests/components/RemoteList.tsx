import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '../../../../constants/layout';
import { Column, ListCell } from '../../../components/ui';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ReloadErrorNotice } from './RemoteContent';

interface RemoteListProps<Item> {
  /** The source of `items`, which a pull reloads. */
  query: UseQueryResult;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins the items into one card, and `cards` leaves a gap between them. */
  layout: 'rows' | 'cards';
  header: ReactNode;
}

/** A virtualised screen body for a server query, with pull to refresh. */
export function RemoteList<Item>({
  query,
  items,
  getKey,
  renderItem,
  layout,
  header,
}: RemoteListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(query);

  function renderCell(item: Item, index: number): ReactElement {
    if (layout === 'cards') {
      return <View style={[styles.column, styles.spaced]}>{renderItem(item, index)}</View>;
    }
    return (
      <View style={styles.column}>
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item, index)}
        </ListCell>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderCell(item, index)}
      ListHeaderComponent={
        <Column gap="md" style={[styles.column, styles.spaced]}>
          {query.isRefetchError && <ReloadErrorNotice query={query} />}
          {header}
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom: SPACING.lg + insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  spaced: { paddingBottom: SPACING.md },
});
