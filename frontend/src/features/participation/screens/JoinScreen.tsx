import { JOIN_CODE_LENGTH, normalizeJoinCode } from '@dry-run/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BackButton, Screen, ScreenHeader } from '../../../components/ui';
import { JoinCodeStep } from '../components/JoinCodeStep';
import { StartStep } from '../components/StartStep';
import { useCodeLookup } from '../hooks/useCodeLookup';

/** `linkedCode` comes from a join link, and is otherwise empty. */
export function JoinScreen({ linkedCode }: { linkedCode: string }): ReactElement {
  const [code, setCode] = useState(() => normalizeJoinCode(linkedCode).slice(0, JOIN_CODE_LENGTH));
  const lookup = useCodeLookup(code);

  return (
    <Screen>
      <ScreenHeader title="Join a test" leading={<BackButton />} />
      {lookup.data === undefined && <JoinCodeStep code={code} lookup={lookup} onChange={setCode} />}
      {lookup.data?.kind === 'new' && (
        <StartStep test={lookup.data.test} onChangeCode={() => setCode('')} />
      )}
      {lookup.data?.kind === 'joined' && (
        <Redirect href={`/participations/${lookup.data.testId}`} />
      )}
    </Screen>
  );
}
