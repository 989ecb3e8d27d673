import type { Recording } from '@/enigma2/types';
import type { Preferences } from '@/features/preferences/preferences';

export type SortOrder = Preferences['recordingSortOrder'];

const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

function compareDates(left: Recording, right: Recording): number {
  return (right.startedAtMs ?? 0) - (left.startedAtMs ?? 0);
}

const COMPARATORS: Record<SortOrder, (left: Recording, right: Recording) => number> = {
  date: compareDates,
  title: (left, right) =>
    titleCollator.compare(left.title, right.title) || compareDates(left, right),
  size: (left, right) => (right.sizeBytes ?? 0) - (left.sizeBytes ?? 0),
};

/** Newest, alphabetically first or largest first. Unknown values come last. */
export function sortRecordings(recordings: Recording[], order: SortOrder): Recording[] {
  return [...recordings].sort(COMPARATORS[order]);
}
