import type { ApiClient, SubmissionRequest, TestCreation } from '@dry-run/domain';
import { randomUUID } from 'node:crypto';

export const DEFAULT_TEST_SETTINGS: TestCreation = {
  title: 'Loops check',
  topics: ['for-loop'],
  langs: ['py'],
  count: 5,
  timeLimitMin: 0,
  shuffle: false,
};

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function createWrongCode(signInCode: string) {
  return signInCode === '000000' ? '000001' : '000000';
}

export function createSubmissionRequest(overrides: Partial<SubmissionRequest> = {}) {
  return { attemptId: randomUUID(), durationSec: 0, answers: [], ...overrides };
}

/** Returns set-up steps that go through `api`, so they work on the backend and on the fake. */
export function createScenarios(api: ApiClient, readSignInCode: (email: string) => string) {
  async function requestCode(email = createUniqueEmail()) {
    await api.requestSignInCode({ email });
    return { email, code: readSignInCode(email) };
  }

  async function signIn(email?: string) {
    return api.verifySignInCode(await requestCode(email));
  }

  async function createDraft(settings: Partial<TestCreation> = {}, teacherEmail?: string) {
    const teacher = await signIn(teacherEmail);
    const test = await api.createTest(teacher.token, { ...DEFAULT_TEST_SETTINGS, ...settings });
    return { teacher, test };
  }

  /** `tasks` and `correctAnswers` are every student's only while shuffle is off, the default. */
  async function publishTest(settings: Partial<TestCreation> = {}, teacherEmail?: string) {
    const { teacher, test: draft } = await createDraft(settings, teacherEmail);
    const test = await api.updateTest(teacher.token, draft.id, { state: 'open' });
    const { variants } = await api.getVariants(teacher.token, test.id, 1);
    const tasks = variants.flatMap(variant => variant.tasks);
    return {
      teacher,
      test,
      tasks,
      correctAnswers: tasks.map(task => ({ taskId: task.id, given: task.expected })),
      closeTest: () => api.updateTest(teacher.token, test.id, { state: 'closed' }),
      getResults: () => api.getResults(teacher.token, test.id),
    };
  }

  async function joinStudent(testId: string, displayName = 'Student 01', email?: string) {
    const { token, userId } = await signIn(email);
    return {
      token,
      userId,
      participation: await api.joinTest(token, testId, { displayName }),
      getParticipation: () => api.getParticipation(token, testId),
      saveAnswers: (answers: SubmissionRequest['answers']) =>
        api.saveAnswers(token, testId, { answers }),
      submitTest: (request: Partial<SubmissionRequest> = {}) =>
        api.submitTest(token, testId, createSubmissionRequest(request)),
    };
  }

  async function startParticipation(settings: Partial<TestCreation> = {}) {
    const published = await publishTest(settings);
    return { ...published, student: await joinStudent(published.test.id) };
  }

  return {
    api,
    readSignInCode,
    requestCode,
    signIn,
    createDraft,
    publishTest,
    joinStudent,
    startParticipation,
  };
}
