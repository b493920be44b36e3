import {
  hasErrorCode,
  joinRequestSchema,
  type JoinRequest,
  type TestPreview,
} from '@dry-run/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  Button,
  Card,
  IconTile,
  ListGroup,
  ListRow,
  ScreenBody,
  ScreenFooter,
} from '../../../components/ui';
import { useServices } from '../../../services/services';
import { DisplayNameField } from '../../preferences/components/DisplayNameField';
import { useProfile, useSaveProfile } from '../../preferences/profileStore';
import { useOwnerId, useSession } from '../../session/sessionStore';
import { startTest } from '../joinTest';
import { JoinErrorNotice } from './JoinNotices';
import { TestPreviewCard } from './TestPreviewCard';

function TestRules({ isTimed }: { isTimed: boolean }): ReactElement {
  return (
    <ListGroup>
      {isTimed && (
        <ListRow
          leading={<IconTile icon="clock" />}
          title="The timer begins when you start"
          subtitle="It keeps running if you leave the app"
        />
      )}
      <ListRow
        leading={<IconTile icon="edit-3" />}
        title="Answer in any order"
        subtitle="You can change answers until you submit"
      />
    </ListGroup>
  );
}

interface StartStepProps {
  test: TestPreview;
  onChangeCode: () => void;
}

export function StartStep({ test, onChangeCode }: StartStepProps): ReactElement {
  const { apiClient } = useServices();
  const ownerId = useOwnerId();
  const isSignedIn = useSession().token !== null;
  const saveProfile = useSaveProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinRequestSchema),
    values: { displayName: useProfile().displayName },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'displayName' });
  const start = useMutation({
    mutationFn: ({ displayName }: JoinRequest) =>
      startTest(apiClient, { ownerId, testId: test.id }, displayName),
  });
  const submitForm = handleSubmit(request => {
    saveProfile.mutate(request);
    start.mutate(request, { onSuccess: () => router.replace(`/participations/${test.id}`) });
  });

  return (
    <>
      <ScreenBody>
        <TestPreviewCard test={test} />
        {isSignedIn && (
          <Card>
            <DisplayNameField
              ref={ref}
              hint="Your teacher sees this name with your result."
              value={value}
              errorMessage={fieldState.error?.message}
              onChangeText={onChange}
            />
          </Card>
        )}
        <TestRules isTimed={test.timeLimitMin > 0} />
        <Button label="Use another code" variant="surface" onPress={onChangeCode} />
      </ScreenBody>
      <ScreenFooter>
        {start.isError && <JoinErrorNotice error={start.error} />}
        {isSignedIn ? (
          <Button
            label="Start"
            trailingIcon="arrow-right"
            isDisabled={hasErrorCode(start.error, 'TEST_CLOSED')}
            isLoading={start.isPending}
            onPress={submitForm}
          />
        ) : (
          <Button
            label="Sign in to start"
            onPress={() => {
              start.reset();
              router.navigate('/sign-in');
            }}
          />
        )}
      </ScreenFooter>
    </>
  );
}
