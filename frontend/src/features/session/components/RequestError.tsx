import { hasErrorCode } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Notice, type LabeledAction } from '../../../components/ui';
import { describeError } from '../describeError';

interface RequestErrorProps {
  error: unknown;
  onRetry?: () => void;
}

function getRecoveryAction({ error, onRetry }: RequestErrorProps): LabeledAction | undefined {
  if (hasErrorCode(error, 'UNAUTHENTICATED')) {
    return { label: 'Sign in', onPress: () => router.navigate('/sign-in') };
  }
  return onRetry && { label: 'Try again', onPress: onRetry };
}

/** Reports a failed request beside content that is still useful. `message` replaces the advice. */
export function RequestErrorNotice(props: RequestErrorProps & { message?: string }): ReactElement {
  const description = describeError(props.error);
  return (
    <Notice
      {...description}
      message={props.message ?? description.message}
      action={getRecoveryAction(props)}
    />
  );
}

/** Replaces content that a failed request did not load. */
export function RequestErrorState(props: RequestErrorProps): ReactElement {
  return (
    <EmptyState tone="warning" {...describeError(props.error)} action={getRecoveryAction(props)} />
  );
}
