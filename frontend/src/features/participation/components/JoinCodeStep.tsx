import { hasErrorCode, JOIN_CODE_LENGTH, normalizeJoinCode } from '@dry-run/domain';
import { onlineManager, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { CodeInput } from '../../../components/CodeInput';
import { StepHeading } from '../../../components/StepHeading';
import { Button, ScreenBody, ScreenFooter } from '../../../components/ui';
import { useServices } from '../../../services/services';
import { CameraRefusalNotice, JoinErrorNotice, OfflineNotice } from './JoinNotices';
import { ScanStep } from './ScanStep';

interface JoinCodeStepProps {
  code: string;
  lookup: UseQueryResult;
  onChange: (code: string) => void;
}

export function JoinCodeStep({ code, lookup, onChange }: JoinCodeStepProps): ReactElement {
  const { qrScanner } = useServices();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const permissionRequest = useMutation({ mutationFn: () => qrScanner.requestPermission() });
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeCode(nextCode: string): void {
    permissionRequest.reset();
    setErrorMessage(undefined);
    onChange(nextCode);
  }

  function submitCode(): void {
    if (code.length < JOIN_CODE_LENGTH) {
      setErrorMessage(`Enter all ${JOIN_CODE_LENGTH} characters`);
    } else {
      void lookup.refetch();
    }
  }

  function acceptScannedCode(scannedCode: string): void {
    changeCode(scannedCode);
    if (scannedCode === code) {
      submitCode();
    }
  }

  if (permissionRequest.data === 'granted') {
    return <ScanStep onScan={acceptScannedCode} onCancel={permissionRequest.reset} />;
  }
  return (
    <>
      <ScreenBody>
        <StepHeading title="Enter the code">
          Your teacher has a {JOIN_CODE_LENGTH}-character code for this test.
        </StepHeading>
        <CodeInput
          label="Join code"
          length={JOIN_CODE_LENGTH}
          value={code}
          errorMessage={errorMessage}
          normalizeText={normalizeJoinCode}
          onChange={changeCode}
          onSubmitEditing={submitCode}
          autoFocus={code === ''}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="go"
        />
        {!isOnline && <OfflineNotice />}
        {isOnline && lookup.isError && <JoinErrorNotice error={lookup.error} />}
        {(permissionRequest.isSuccess || permissionRequest.isError) && (
          <CameraRefusalNotice isBlocked={permissionRequest.data === 'blocked'} />
        )}
        <Button
          label="Scan QR code"
          variant="surface"
          leadingIcon="maximize"
          isLoading={permissionRequest.isPending}
          onPress={permissionRequest.mutate}
        />
      </ScreenBody>
      <ScreenFooter>
        {hasErrorCode(lookup.error, 'TEST_CLOSED') ? (
          <Button label="Use another code" onPress={() => changeCode('')} />
        ) : (
          <Button
            label={lookup.isError ? 'Try again' : 'Continue'}
            isLoading={lookup.isFetching}
            onPress={submitCode}
          />
        )}
      </ScreenFooter>
    </>
  );
}
