import type { Submission } from '@dry-run/domain';

export type SortKey = 'name' | 'score' | 'time';

/** Sorts by the phone's alphabet, with "Student 2" before "Student 10". */
export function sortByName<Student extends { displayName: string }>(
  students: readonly Student[]
): Student[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...students].sort((left, right) => collator.compare(left.displayName, right.displayName));
}

/** Puts the highest score or the shortest time first. Ties are in name order. */
export function sortSubmissions(
  submissions: readonly Submission[],
  sortKey: SortKey
): Submission[] {
  const sortedByName = sortByName(submissions);
  switch (sortKey) {
    case 'name':
      return sortedByName;
    case 'score':
      return sortedByName.sort((left, right) => right.score - left.score);
    case 'time':
      return sortedByName.sort((left, right) => left.durationSec - right.durationSec);
  }
}
