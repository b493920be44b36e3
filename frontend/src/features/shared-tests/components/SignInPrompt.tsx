import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/ui';

export function SignInPrompt(): ReactElement {
  return (
    <EmptyState
      icon="users"
      title="Sign in to create tests"
      message="Pick the topics, show your class a code, and see the marks come in. All you need is an email address."
      action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
    />
  );
}
