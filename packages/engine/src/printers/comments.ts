import type { Lang } from '../task';

const COMMENT_MARKERS: Record<Lang, string> = { py: '#', cpp: '//', java: '//', pas: '//' };

/** Returns each line of `text` as a line comment of `lang`. */
export function formatComment(text: string, lang: Lang): string {
  return text
    .split(/\r\n|\r|\n/)
    .map(line => `${COMMENT_MARKERS[lang]} ${line}`.trimEnd())
    .join('\n');
}
