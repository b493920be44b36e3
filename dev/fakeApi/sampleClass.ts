import {
  addMilliseconds,
  createDraft,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  systemClock,
  type TestRecord,
  type TestSettings,
} from '@dry-run/domain';

import { createFakeApi, type FakeApi, type FakeApiOptions } from './createFakeApi';
import { deriveUserId } from './fakeAccounts';
import { joinTest, saveAnswers, submitTest } from './fakeParticipations';
import { hashText } from './fakeRandom';
import { createFakeStore, type FakeStore } from './fakeStore';
import { updateTest } from './fakeTests';
import { createSampleAnswer } from './sampleAnswers';
import { SAMPLE_JOIN_CODES, SAMPLE_SIGN_IN_CODE, TEACHER_EMAIL } from './testLogins';

interface SampleTest {
  settings: Omit<TestSettings, 'shuffle' | 'difficulty' | 'openUntil'>;
  joinCode: string;
  ageMs: number;
  /** A test without students stays a draft. */
  studentCount: number;
  submittedCount: number;
}

const SAMPLE_TESTS: SampleTest[] = [
  {
    settings: {
      title: 'Conditions, 9A',
      topics: ['conditions'],
      langs: ['java'],
      count: 12,
      timeLimitMin: 15,
    },
    joinCode: SAMPLE_JOIN_CODES.closed,
    ageMs: 2 * DAY_MS,
    studentCount: 12,
    submittedCount: 11,
  },
  {
    settings: {
      title: 'Arrays homework',
      topics: ['arrays-1d'],
      langs: ['py', 'cpp'],
      count: 10,
      timeLimitMin: 0,
    },
    joinCode: SAMPLE_JOIN_CODES.draft,
    ageMs: DAY_MS,
    studentCount: 0,
    submittedCount: 0,
  },
  {
    settings: {
      title: 'Loops check, 9B',
      topics: ['for-loop', 'while-loop', 'loops-with-conditions'],
      langs: ['py'],
      count: 15,
      timeLimitMin: 45,
    },
    joinCode: SAMPLE_JOIN_CODES.open,
    ageMs: 15 * MINUTE_MS,
    studentCount: 28,
    submittedCount: 24,
  },
];

function addStudent(
  store: FakeStore,
  test: TestRecord,
  studentNumber: number,
  hasSubmitted: boolean
): void {
  const suffix = String(studentNumber).padStart(2, '0');
  const userId = deriveUserId(`student${suffix}@example.com`);
  joinTest(store, { userId, now: test.createdAt }, test.id, { displayName: `Student ${suffix}` });

  const tasks = store.participations.at(-1)?.tasks ?? [];
  const answers = tasks.map(task => ({
    taskId: task.id,
    given: createSampleAnswer(task, studentNumber),
  }));
  const durationSec = 420 + (hashText(userId) % 450);
  const caller = { userId, now: addMilliseconds(test.createdAt, durationSec * SECOND_MS) };
  if (hasSubmitted) {
    submitTest(store, caller, test.id, { attemptId: `attempt-${suffix}`, durationSec, answers });
  } else {
    saveAnswers(store, caller, test.id, { answers: answers.slice(0, 5 + 2 * (studentNumber % 4)) });
  }
}

function addTest(store: FakeStore, sample: SampleTest, now: Date): void {
  const { joinCode, studentCount, submittedCount } = sample;
  const teacher = { userId: deriveUserId(TEACHER_EMAIL), now: addMilliseconds(now, -sample.ageMs) };
  const test = createDraft(
    {
      ...sample.settings,
      id: `sample-${joinCode}`,
      shuffle: true,
      difficulty: 'mixed',
      openUntil: null,
    },
    teacher,
    limit => hashText(joinCode) % limit
  );
  store.testsById.set(test.id, { ...test, joinCode });
  if (studentCount > 0) {
    updateTest(store, teacher, test.id, { state: 'open' });
  }
  for (let studentNumber = 1; studentNumber <= studentCount; studentNumber += 1) {
    addStudent(store, test, studentNumber, studentNumber <= submittedCount);
  }
}

/** Creates a fake API in which TEACHER_EMAIL owns an open, a draft and a closed test. */
export function createSampleApi(
  options: Pick<FakeApiOptions, 'clock' | 'isReachable'> = {}
): FakeApi {
  const store = createFakeStore();
  const now = (options.clock ?? systemClock).getNow();
  for (const sample of SAMPLE_TESTS) {
    addTest(store, sample, now);
  }
  return createFakeApi({ ...options, store, generateSignInCode: () => SAMPLE_SIGN_IN_CODE });
}
