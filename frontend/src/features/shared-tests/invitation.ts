import { addAttribution, createJoinLink, type Test } from '@dry-run/domain';

/** Returns the text for the share sheet and the clipboard. */
export function formatInvitation({ title, joinCode }: Test, installUrl: string): string {
  const lines = [
    `Join the test “${title}” in Dry Run.`,
    `Code: ${joinCode}`,
    `Link: ${createJoinLink(joinCode)}`,
  ];
  return addAttribution(lines.join('\n'), installUrl);
}
