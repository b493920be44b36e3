import type { TopicId } from '@dry-run/engine';
import type { Page } from '@playwright/test';

import { answerTasks, getButton, openTab, startPractice } from './learner';

/** Answers enough tasks to rate `topic`, and ends on Home. */
export async function completePractice(page: Page, topic: TopicId) {
  await answerTasks(page, await startPractice(page, { topics: [topic] }));
  await getButton(page, 'Done').click();
  await openTab(page, 'Home');
}
