import { ALL_LANGUAGES, LANGUAGE_NAMES, type Lang } from '@dry-run/engine';

export function formatLanguages(langs: readonly Lang[]): string {
  if (langs.length === ALL_LANGUAGES.length) {
    return 'All languages';
  }
  return langs.map(lang => LANGUAGE_NAMES[lang]).join(', ');
}
