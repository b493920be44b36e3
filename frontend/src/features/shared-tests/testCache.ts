import type { Test } from '@dry-run/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

// Every key holds `ownerId`, so that one account never reads another's cached responses.

export function getTestListKey(ownerId: string): QueryKey {
  return ['shared-tests', ownerId, 'list'];
}

/** Returns the prefix of the keys of a test's results, variants and submissions. */
export function getTestKey(test: Test): QueryKey {
  return ['shared-tests', test.ownerId, 'test', test.id];
}

/** Does nothing until the list has been loaded. */
function updateCachedTests(
  queryClient: QueryClient,
  ownerId: string,
  updateTests: (tests: Test[]) => Test[]
): void {
  queryClient.setQueryData<Test[]>(getTestListKey(ownerId), tests => tests && updateTests(tests));
}

/** Replaces `test` in its owner's cached list, or inserts it as the newest. */
export function cacheTest(queryClient: QueryClient, test: Test): void {
  updateCachedTests(queryClient, test.ownerId, tests =>
    tests.some(({ id }) => id === test.id)
      ? tests.map(cachedTest => (cachedTest.id === test.id ? test : cachedTest))
      : [test, ...tests]
  );
}

export function evictTest(queryClient: QueryClient, test: Test): void {
  updateCachedTests(queryClient, test.ownerId, tests => tests.filter(({ id }) => id !== test.id));
}

/** Cancels reads that started before a write to `test`, whose responses would undo it. */
export async function cancelTestQueries(queryClient: QueryClient, test: Test): Promise<void> {
  await queryClient.cancelQueries({ queryKey: getTestListKey(test.ownerId) });
  await queryClient.cancelQueries({ queryKey: getTestKey(test) });
}
