import type { Participation } from '@dry-run/domain';
import { expect, it } from 'vitest';

import {
  changeAnswer,
  confirmSavedAnswers,
  createStoredParticipation,
  listUnsavedAnswers,
  mergeRemoteProgress,
  queueSubmission,
} from './participationTransitions';

const REMOTE: Participation = {
  testId: 'test',
  title: 'Loops check',
  state: 'open',
  timeLimitMin: 5,
  shuffle: true,
  displayName: 'Student 01',
  startedAt: '2030-01-31T09:00:00.000Z',
  elapsedSec: 0,
  remainingSec: 300,
  answers: [],
  submission: null,
  isRevealed: false,
  tasks: [],
};
const ANSWER = { taskId: 'first', given: '4' };

function createParticipation(overrides = {}) {
  const ids = { ownerId: 'student', attemptId: 'attempt' };
  return createStoredParticipation({ ...REMOTE, ...overrides }, ids);
}

it('keeps an answer unsaved if it changed during its save', () => {
  const edited = changeAnswer(createParticipation(), { ...ANSWER, given: '42' });

  const confirmed = confirmSavedAnswers(edited, [ANSWER], { remainingSec: 290 });

  expect(listUnsavedAnswers(confirmed)).toEqual([{ ...ANSWER, given: '42' }]);
});

it('replaces the remaining time with that of a save’s response', () => {
  const confirmed = confirmSavedAnswers(createParticipation(), [], { remainingSec: 17 });

  expect(confirmed.timer.remainingMs).toBe(17_000);
});

it('prefers an unsaved answer to the server’s', () => {
  const edited = changeAnswer(createParticipation(), ANSWER);
  const answers = [
    { taskId: 'first', given: '1' },
    { taskId: 'second', given: '2' },
  ];

  const merged = mergeRemoteProgress(edited, { ...REMOTE, answers });

  expect(merged.answers).toEqual({ first: '4', second: '2' });
});

it('sends a cleared answer, so that the server drops the saved one', () => {
  const saved = createParticipation({ answers: [ANSWER] });

  const cleared = changeAnswer(saved, { ...ANSWER, given: '' });

  expect(listUnsavedAnswers(cleared)).toEqual([{ ...ANSWER, given: '' }]);
});

it('ignores an answer after the deadline', () => {
  const expired = createParticipation({ remainingSec: 0 });

  expect(changeAnswer(expired, ANSWER).answers).toEqual({});
});

it('does not turn a student’s submission into a timeout', () => {
  const submitted = queueSubmission(createParticipation(), 'student');

  expect(queueSubmission(submitted, 'timeout').endedBy).toBe('student');
});
