import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../../../constants/layout';
import { ListCell, SectionHeader } from '../../../components/ui';
import type { Attempt } from '../../attempts/attempt';
import type { HistoryRow } from '../historyQueries';
import { AttemptRow } from './AttemptRow';
import { DeleteAttemptDialog } from './DeleteAttemptDialog';

/** Below FlashList's default, because each off-screen row mounts two gesture detectors. */
const DRAW_DISTANCE = 150;

interface AttemptListProps {
  header: ReactElement;
  rows: readonly HistoryRow[];
  onEndReached: () => void;
}

export function AttemptList({ header, rows, onEndReached }: AttemptListProps): ReactElement {
  const [attemptToDelete, setAttemptToDelete] = useState<Attempt | null>(null);

  function renderRow({ attempt, dayHeading }: HistoryRow, index: number): ReactElement {
    const isFirstOfDay = rows[index - 1]?.dayHeading !== dayHeading;
    const isLastOfDay = rows[index + 1]?.dayHeading !== dayHeading;
    return (
      <View style={styles.column}>
        {isFirstOfDay && (
          <View style={styles.dayHeading}>
            <SectionHeader title={dayHeading} />
          </View>
        )}
        <ListCell isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <AttemptRow attempt={attempt} onDelete={() => setAttemptToDelete(attempt)} />
        </ListCell>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={row => row.attempt.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={header}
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
