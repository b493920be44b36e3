import type { Participant, Test } from '@dry-run/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  BackButton,
  Column,
  EmptyState,
  Fact,
  ListRow,
  navigateBack,
  ProgressBar,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import { RemoteContent } from '../components/RemoteContent';
import { RemoteList } from '../components/RemoteList';
import { StudentAvatar } from '../components/StudentAvatar';
import { StudentDetails } from '../components/StudentDetails';
import { useResults } from '../hooks/useResults';
import { sortByName } from '../studentOrder';

const STATUS_REMARKS: Record<Participant['status'], string[]> = {
  working: [],
  'timed-out': ['Time ran out'],
  'not-submitted': ['Not submitted'],
};

const OPEN_TEXTS = {
  heading: 'Yet to submit',
  note: 'Anyone who has not submitted when the test closes is marked on their saved answers.',
  emptyTitle: 'Nobody is working right now',
  emptyMessage: 'Students appear here from the moment they start until they submit.',
};
const CLOSED_TEXTS = {
  heading: 'Did not submit',
  note: 'These students joined, but none of their answers arrived before the test closed.',
  emptyTitle: 'Nobody is missing',
  emptyMessage: 'Everyone who joined this test has a mark.',
};

interface ParticipantRowProps {
  participant: Participant;
  taskCount: number;
}

function ParticipantRow({ participant, taskCount }: ParticipantRowProps): ReactElement {
  const { displayName, answeredCount, status } = participant;
  return (
    <ListRow
      leading={<StudentAvatar displayName={displayName} />}
      title={displayName}
      subtitle={
        <Column gap="xs" style={styles.progress}>
          <StudentDetails
            summary={`${answeredCount} of ${taskCount} answered`}
            remarks={STATUS_REMARKS[status]}
          />
          <ProgressBar percent={(100 * answeredCount) / taskCount} color="scoreMedium" />
        </Column>
      }
    />
  );
}

/** The students who joined and have no submission, with their progress. */
export function ParticipantsScreen({ test }: { test: Test }): ReactElement {
  const resultsQuery = useResults(test);
  const texts = test.state === 'closed' ? CLOSED_TEXTS : OPEN_TEXTS;
  const emptyState = (
    <EmptyState
      icon="users"
      title={texts.emptyTitle}
      message={texts.emptyMessage}
      action={{ label: 'Back to results', onPress: navigateBack }}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={texts.heading} leading={<BackButton />} />
      <RemoteContent query={resultsQuery} skeletonHeights={[40, 300]}>
        {({ participants }) => (
          <RemoteList
            query={resultsQuery}
            items={sortByName(participants)}
            getKey={participant => participant.userId}
            renderItem={participant => (
              <ParticipantRow participant={participant} taskCount={test.count} />
            )}
            layout="rows"
            header={participants.length > 0 ? <Fact icon="info" label={texts.note} /> : emptyState}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.xs },
});
