import { SECOND_MS, type Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { useTests } from '../hooks/useTests';
import { FallbackScreen } from './FallbackScreen';

/** Avoids refetching the whole list on each navigation between a test's screens. */
const STALE_TIME_MS = 10 * SECOND_MS;

interface TestLoaderProps {
  testId: string;
  children: (test: Test) => ReactElement;
}

/** Renders a screen of one of the account's tests once that test is loaded. */
export function TestLoader({ testId, children }: TestLoaderProps): ReactElement {
  const testsQuery = useTests(STALE_TIME_MS);
  const test = testsQuery.data?.find(({ id }) => id === testId);
  return test ? children(test) : <FallbackScreen resourceName="Test" query={testsQuery} />;
}
