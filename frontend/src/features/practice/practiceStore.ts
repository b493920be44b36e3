import type { Diagnosis } from '@dry-run/engine';
import { createStore, type StoreApi } from 'zustand';

export interface Verdict {
  given: string;
  correct: boolean;
  diagnosis: Diagnosis | null;
}

interface PracticeState {
  taskIndex: number;
  draftAnswer: string;
  saveStatus: 'idle' | 'pending' | 'failed';
  /** Null until the current task's answer is stored. */
  verdict: Verdict | null;
  setDraftAnswer: (draftAnswer: string) => void;
  /** Has no effect before the current task has a verdict, so a double tap advances once. */
  showNextTask: () => void;
}

export type PracticeStore = StoreApi<PracticeState>;

export function getAnswerCount({ taskIndex, verdict }: PracticeState): number {
  return taskIndex + (verdict === null ? 0 : 1);
}

export function createPracticeStore(initialTaskIndex: number): PracticeStore {
  return createStore<PracticeState>((set, get) => ({
    taskIndex: initialTaskIndex,
    draftAnswer: '',
    saveStatus: 'idle',
    verdict: null,
    setDraftAnswer: draftAnswer => set({ draftAnswer }),
    showNextTask: () => {
      const { taskIndex, verdict } = get();
      if (verdict !== null) {
        set({ taskIndex: taskIndex + 1, draftAnswer: '', verdict: null });
      }
    },
  }));
}
