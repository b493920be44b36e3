import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../../../constants/layout';
import { ListCell, SectionHeader } from '../../../components/ui';
import type { Attempt } from '../../attempts/attempt';
import { ProgressOverview } from '../../progress/components/ProgressOverview';
import type { HistoryRow } from '../historyRows';
import { AttemptRow } from './AttemptRow';
import { DeleteAttemptDialog } from './DeleteAttemptDialog';

interface AttemptListProps {
  rows: readonly HistoryRow[];
  onEndReached: () => void;
}

export function AttemptList({ rows, onEndReached }: AttemptListProps): ReactElement {
  const [attemptToDelete, setAttemptToDelete] = useState<Attempt | null>(null);

  function renderRow({ attempt, dayHeading, isLastOfDay }: HistoryRow): ReactElement {
    return (
      <View style={styles.column}>
        {dayHeading !== null && (
          <View style={styles.dayHeading}>
            <SectionHeader title={dayHeading} />
          </View>
        )}
        <ListCell isFirst={dayHeading !== null} isLast={isLastOfDay}>
          {/* The key stops a recycled cell from inheriting another attempt's open swipe. */}
          <AttemptRow
            key={attempt.id}
            attempt={attempt}
            onDelete={() => setAttemptToDelete(attempt)}
          />
        </ListCell>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => row.attempt.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={ProgressOverview}
        ListHeaderComponentStyle={styles.column}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        contentContainerStyle={styles.content}
      />
      {attemptToDelete && (
        <DeleteAttemptDialog attempt={attemptToDelete} onClose={() => setAttemptToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  dayHeading: { paddingVertical: SPACING.md },
});
