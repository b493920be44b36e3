import type { TestResults } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  StatTile,
  Touchable,
} from '../../../components/ui';
import { formatPercent } from '../resultText';
import { describeTimedOutStudents } from '../testText';

/** The class's totals. The middle one opens the students who have no submission. */
export function ResultCounts({ results }: { results: TestResults }): ReactElement {
  const { test, participants } = results;
  const timedOutText = describeTimedOutStudents(results);
  const pendingStat =
    test.state === 'closed'
      ? { value: String(participants.length), label: 'missing' }
      : { value: String(test.workingCount), label: 'working' };

  function openParticipants(): void {
    router.navigate(`/tests/${test.id}/participants`);
  }

  return (
    <>
      <Row gap="sm" style={styles.tiles}>
        <Row isFlexible>
          <StatTile value={String(test.submittedCount)} label="submitted" />
        </Row>
        <Touchable
          aria-label={`${pendingStat.value} ${pendingStat.label}`}
          onPress={openParticipants}
          style={styles.link}
        >
          <Row aria-hidden isFlexible>
            <StatTile {...pendingStat} />
          </Row>
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={16} color="secondaryText" />
          </View>
        </Touchable>
        <Row isFlexible>
          <StatTile value={formatPercent(test.averagePercent)} label="average" />
        </Row>
      </Row>
      {timedOutText !== null && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="clock" tone="warning" />}
            title={timedOutText}
            subtitle="Not submitted yet"
            onPress={openParticipants}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  link: { flex: 1, flexDirection: 'row' },
  chevron: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
});
