import type { Test } from '@dry-run/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  Button,
  ButtonRow,
  Column,
  EmptyState,
  Fact,
  GradientCard,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  ScreenBody,
  ScreenFooter,
  Text,
  useCopyAction,
} from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { useServices } from '../../../services/services';
import { formatTimeLimit } from '../../participation/testFacts';
import { formatInvitation } from '../invitation';
import { describeClosingTime } from '../testText';
import { JoinCodeText, JoinQrCode } from './JoinCodeDisplay';

const QR_CODE_WIDTH = 232;

function JoinCodeCard({ test }: { test: Test }): ReactElement {
  const facts = [
    formatCount(test.count, 'task'),
    formatTimeLimit(test.timeLimitMin).toLowerCase(),
    test.shuffle ? 'a variant for each student' : 'the same for everyone',
  ];
  return (
    <GradientCard style={styles.card}>
      <Column>
        <Text variant="small" color="onBrand" isCentered>
          Join code
        </Text>
        <JoinCodeText joinCode={test.joinCode} width={QR_CODE_WIDTH} />
      </Column>
      <JoinQrCode joinCode={test.joinCode} width={QR_CODE_WIDTH} />
      <Text variant="small" color="onBrand" isCentered>
        {facts.join(' · ')}
      </Text>
    </GradientCard>
  );
}

function JoinStatus({ test }: { test: Test }): ReactElement {
  switch (test.state) {
    case 'draft':
      return (
        <EmptyState
          icon="send"
          title="Publish to get a join code"
          message="Nobody can join a draft. Check its tasks, then publish it when your class is ready."
        />
      );
    case 'open':
      return <JoinCodeCard test={test} />;
    case 'closed':
      return (
        <EmptyState
          icon="lock"
          title="This test is closed"
          message="Its code no longer works. A duplicate has the same settings, with new tasks and a new code."
          action={{
            label: 'Duplicate',
            onPress: () => router.navigate(`/tests/${test.id}/duplicate`),
          }}
        />
      );
  }
}

function InvitationFooter({ test }: { test: Test }): ReactElement {
  const { installUrl, shareSheet } = useServices();
  const copyAction = useCopyAction();
  const invitation = formatInvitation(test, installUrl);
  const sharing = useMutation({ mutationFn: () => shareSheet.shareText(invitation) });
  return (
    <ScreenFooter>
      {sharing.isError && (
        <Notice title="The invitation was not shared" message="Try again, or copy it instead." />
      )}
      <ButtonRow>
        <Button
          label={copyAction.label}
          leadingIcon={copyAction.icon}
          variant="secondary"
          onPress={() => copyAction.copyText(invitation)}
        />
        <Button label="Share" leadingIcon="share" onPress={sharing.mutate} />
      </ButtonRow>
    </ScreenFooter>
  );
}

export function ShareTab({ test }: { test: Test }): ReactElement {
  const isOpen = test.state === 'open';
  return (
    <>
      <ScreenBody>
        <JoinStatus test={test} />
        <ListGroup>
          {isOpen && (
            <ListRow
              leading={<IconTile icon="monitor" />}
              title="Show full screen"
              subtitle="Large enough for a projector"
              onPress={() => router.navigate(`/tests/${test.id}/code`)}
            />
          )}
          <ListRow
            leading={<IconTile icon="printer" />}
            title="Print paper variants"
            subtitle="With a separate answer key"
            onPress={() => router.navigate(`/tests/${test.id}/print`)}
          />
        </ListGroup>
        {test.state !== 'draft' && <Fact icon="calendar" label={describeClosingTime(test)} />}
        <Fact
          icon="info"
          label="Everything you share carries the attribution notice and a link to the app’s install page."
        />
      </ScreenBody>
      {isOpen && <InvitationFooter test={test} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
