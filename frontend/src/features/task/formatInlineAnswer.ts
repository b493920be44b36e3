/** Puts a multi-line output on one line, as the learner would type it. */
export function formatInlineAnswer(answer: string): string {
  return answer.trim().replace(/\s+/g, ' ');
}
