import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
} from '../../../components/ui';
import { JoinTestCard } from '../../participation/components/JoinTestCard';
import { useSession } from '../../session/sessionStore';
import { RemotePlaceholder } from '../components/RemoteContent';
import { RemoteList } from '../components/RemoteList';
import { SignInPrompt } from '../components/SignInPrompt';
import { TestCard } from '../components/TestCard';
import { TestMenu } from '../components/TestMenu';
import { useTests } from '../hooks/useTests';

function openNewTest(): void {
  router.navigate('/tests/new');
}

function ListIntroduction(): ReactElement {
  return (
    <>
      <JoinTestCard />
      <SectionHeader title="Your tests" />
    </>
  );
}

function TestList(): ReactElement {
  const testsQuery = useTests();
  const [menuTestId, setMenuTestId] = useState<string | null>(null);
  const tests = testsQuery.data;
  const menuTest = tests?.find(test => test.id === menuTestId);

  function closeMenu(): void {
    setMenuTestId(null);
  }

  return (
    <>
      <RemoteList
        query={testsQuery}
        items={tests ?? []}
        getKey={test => test.id}
        renderItem={test => <TestCard test={test} onOpenMenu={() => setMenuTestId(test.id)} />}
        layout="cards"
        header={
          <>
            <ListIntroduction />
            {!tests && <RemotePlaceholder query={testsQuery} skeletonHeights={[124, 124, 124]} />}
            {tests?.length === 0 && (
              <EmptyState
                icon="clipboard"
                title="No tests yet"
                message="Pick the topics, and Dry Run writes the tasks and marks the answers."
                action={{ label: 'Create a test', onPress: openNewTest }}
              />
            )}
          </>
        }
      />
      {menuTest && <TestMenu test={menuTest} onDeleted={closeMenu} onDismiss={closeMenu} />}
    </>
  );
}

export function TestsScreen(): ReactElement {
  const { account } = useSession();
  return (
    <Screen>
      <ScreenHeader
        title="Tests"
        trailing={<Button label="New test" leadingIcon="plus" isCompact onPress={openNewTest} />}
      />
      {account ? (
        <TestList />
      ) : (
        <ScreenBody>
          <ListIntroduction />
          <SignInPrompt />
        </ScreenBody>
      )}
    </Screen>
  );
}
