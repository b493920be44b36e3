import type {
  AccountRating,
  ParticipationRecord,
  SignInCodeState,
  TestRecord,
  WithTasks,
} from '@dry-run/domain';

/** The fake API's counterpart of the backend's tables. */
export interface FakeStore {
  signInCodesByEmail: Map<string, (SignInCodeState & { code: string })[]>;
  sessionsByToken: Map<string, { userId: string; lastUsedAt: Date }>;
  deletedUserIds: Set<string>;
  testsById: Map<string, WithTasks<TestRecord>>;
  participations: WithTasks<ParticipationRecord>[];
  ratingsByUserId: Map<string, AccountRating>;
}

export function createFakeStore(): FakeStore {
  return {
    signInCodesByEmail: new Map(),
    sessionsByToken: new Map(),
    deletedUserIds: new Set(),
    testsById: new Map(),
    participations: [],
    ratingsByUserId: new Map(),
  };
}
