import { formatComment, type Lang } from '@dry-run/engine';

export function formatAttributionNotice(installUrl: string): string {
  return (
    'Tasks from Dry Run. You may use them alone or with students as long as this link is ' +
    `included: ${installUrl}. Publishing them online is not allowed, and commercial use needs ` +
    "the author's consent."
  );
}

/** Appends the notice to `text`. With `lang`, it is a comment, so that copied code still runs. */
export function addAttribution(text: string, installUrl: string, lang?: Lang): string {
  const notice = formatAttributionNotice(installUrl);
  return `${text.trimEnd()}\n\n${lang ? formatComment(notice, lang) : notice}`;
}
