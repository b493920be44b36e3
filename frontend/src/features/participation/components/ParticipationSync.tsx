import { SECOND_MS } from '@dry-run/domain';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useServices } from '../../../services/services';
import { invalidateHistory } from '../../rating/historyCache';
import { useSession } from '../../session/sessionStore';
import { getSyncQueryKey } from '../hooks/useSyncStatus';
import { useTimerValue } from '../hooks/useTimerValue';
import { updateParticipation, useParticipations } from '../participationStore';
import { checkpointTimer } from '../participationTransitions';
import { needsSync, type ParticipationProps } from '../storedParticipation';
import { syncParticipation } from '../syncParticipation';
import { hasTimerExpired } from '../testTimer';

const SAVE_DEBOUNCE_MS = 600;
/** Wi-Fi that regains its internet access gives no reconnect event. */
const RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** Polling detects that the owner has closed the test or changed `openUntil`. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

function RunningTestTriggers({
  participation,
  requestSync,
}: ParticipationProps & { requestSync: () => unknown }): null {
  const { answers, timer, unsavedTaskIds } = participation;
  const hasUnsavedAnswers = unsavedTaskIds.length > 0;
  const isExpired = useTimerValue(timer, hasTimerExpired);

  useEffect(() => {
    if (isExpired) {
      requestSync();
    }
  }, [isExpired, requestSync]);

  useEffect(() => {
    if (!hasUnsavedAnswers) {
      return undefined;
    }
    const timeoutId = setTimeout(() => requestSync(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [answers, hasUnsavedAnswers, requestSync]);

  const handleFocusChange = useEffectEvent((isFocused: boolean) => {
    void updateParticipation(participation, checkpointTimer);
    // Timeouts do not fire in the background.
    if (!isFocused && hasUnsavedAnswers) {
      requestSync();
    }
  });
  useEffect(() => focusManager.subscribe(isFocused => handleFocusChange(isFocused)), []);

  return null;
}

function TestSync({ participation }: ParticipationProps): ReactElement | null {
  const { apiClient, database } = useServices();
  const queryClient = useQueryClient();
  const { token } = useSession();
  const [mutex] = useState(() => new Mutex());
  const isRunning = participation.status === 'running';
  const idleInterval = isRunning && POLL_INTERVAL_MS;

  async function runSync(signal: AbortSignal): Promise<null> {
    // A run is aborted when a newer one is waiting behind it.
    if (!signal.aborted) {
      const onHistoryChange = (): Promise<void> => invalidateHistory(queryClient);
      await syncParticipation({ apiClient, database, onHistoryChange }, participation);
    }
    return null;
  }

  const { refetch } = useQuery({
    queryKey: getSyncQueryKey(participation),
    queryFn: ({ signal }) => mutex.runExclusive(() => runSync(signal)),
    refetchInterval: ({ state }) =>
      state.error && participation.revealState !== 'hidden' ? RETRY_INTERVAL_MS : idleInterval,
    // A query without data ignores `refetch` during its first fetch.
    initialData: null,
    refetchOnMount: false,
  });

  // Runs on mount, when the submission is queued and when the owner signs in again.
  useEffect(() => void refetch(), [isRunning, token, refetch]);

  return isRunning ? (
    <RunningTestTriggers participation={participation} requestSync={refetch} />
  ) : null;
}

/** Saves, submits and reveals the current owner's tests, whichever screen is shown. */
export function ParticipationSync(): ReactElement {
  return (
    <>
      {useParticipations(needsSync).map(participation => (
        <TestSync key={participation.attemptId} participation={participation} />
      ))}
    </>
  );
}
