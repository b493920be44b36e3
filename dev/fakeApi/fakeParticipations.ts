import * as domain from '@dry-run/domain';
import type { Caller, ParticipationRecord, TestRecord, WithTasks } from '@dry-run/domain';

import { generateId, hashText } from './fakeRandom';
import type { FakeStore } from './fakeStore';

type ParticipationWithTasks = WithTasks<ParticipationRecord>;

/** Returns the test's participations, after grading any that its closing left pending. */
export function listParticipations(
  store: FakeStore,
  test: TestRecord,
  now: Date
): ParticipationWithTasks[] {
  const participations = store.participations.filter(({ testId }) => testId === test.id);
  for (const participation of participations) {
    const submission = domain.gradeAtClosing(test, participation, now);
    if (submission) {
      participation.submission = domain.diagnoseSubmission(submission, participation.tasks);
    }
  }
  return participations;
}

function findParticipation(
  store: FakeStore,
  caller: Caller,
  testId: string
): { test: WithTasks<TestRecord>; participation: ParticipationWithTasks | undefined } {
  const test = store.testsById.get(testId);
  domain.assertPublishedTest(test);
  const participations = listParticipations(store, test, caller.now);
  return { test, participation: participations.find(({ userId }) => userId === caller.userId) };
}

export function getTestByCode(store: FakeStore, input: string, now: Date): domain.TestPreview {
  const joinCode = domain.parseJoinCode(input);
  const test = [...store.testsById.values()].find(candidate => candidate.joinCode === joinCode);
  return domain.previewTest(test, now);
}

export function joinTest(
  store: FakeStore,
  caller: Caller,
  testId: string,
  { displayName }: domain.JoinRequest
): domain.Participation {
  const { test, participation } = findParticipation(store, caller, testId);
  if (participation) {
    domain.assertTestNotClosed(test, caller.now);
    return domain.toParticipation(test, participation, caller.now);
  }
  const participant = {
    id: generateId(),
    displayName,
    tasks: domain.generateStudentTasks(test, caller.userId, hashText),
    takenNames: listParticipations(store, test, caller.now).map(other => other.displayName),
  };
  const started = domain.startParticipation(test, participant, caller);
  Object.assign(test, started.schedule);
  store.participations.push(started.participation);
  return domain.toParticipation(test, started.participation, caller.now);
}

export function getParticipation(
  store: FakeStore,
  caller: Caller,
  testId: string
): domain.Participation {
  const { test, participation } = findParticipation(store, caller, testId);
  domain.assertJoined(participation);
  return domain.toParticipation(test, participation, caller.now);
}

export function saveAnswers(
  store: FakeStore,
  caller: Caller,
  testId: string,
  update: domain.AnswerUpdate
): domain.SaveReceipt {
  const { test, participation } = findParticipation(store, caller, testId);
  domain.assertJoined(participation);
  domain.assertCanSaveAnswers(test, participation, update.answers, caller.now);
  const remainingSec = domain.calculateRemainingSec(test, participation.startedAt, caller.now);
  if (domain.isUpdateStale(participation, update)) {
    return { remainingSec, conflictingRevision: participation.savedRevision };
  }
  participation.savedAnswers = domain.mergeAnswers(participation.savedAnswers, update.answers);
  participation.savedRevision = update.revision ?? participation.savedRevision;
  return { remainingSec };
}

export function submitTest(
  store: FakeStore,
  caller: Caller,
  testId: string,
  request: domain.SubmissionRequest
): domain.SubmissionReceipt {
  const { test, participation } = findParticipation(store, caller, testId);
  domain.assertJoined(participation);
  const submission = domain.acceptSubmission(test, participation, request, caller.now);
  participation.submission = domain.diagnoseSubmission(submission, participation.tasks);
  return domain.toSubmissionReceipt(test, { ...participation, submission }, caller.now);
}
