import type { Recording } from '@/enigma2/types';
import type { Preferences } from '@/features/preferences/preferences';
import { normalizeText } from '@/locales/normalize-text';

export type SortOrder = Preferences['recordingSortOrder'];

// Padded to this length, numbers sort by value.
const DIGIT_COUNT = 16;

function compareDates(left: Recording, right: Recording): number {
  return (right.startedAtMs ?? 0) - (left.startedAtMs ?? 0);
}

function compareSizes(left: Recording, right: Recording): number {
  return (right.sizeBytes ?? 0) - (left.sizeBytes ?? 0);
}

function getSortKey(title: string): string {
  return normalizeText(title).replace(/\d+/g, (digits) => digits.padStart(DIGIT_COUNT, '0'));
}

// By precomputed keys: on Hermes, each comparison of an Intl.Collator calls into Java or Foundation.
function sortByTitle(recordings: Recording[]): Recording[] {
  return recordings
    .map((recording) => ({ recording, key: getSortKey(recording.title) }))
    .sort((left, right) => {
      if (left.key === right.key) return compareDates(left.recording, right.recording);
      return left.key < right.key ? -1 : 1;
    })
    .map(({ recording }) => recording);
}

/** Newest, alphabetically first or largest first. Unknown values come last. */
export function sortRecordings(recordings: Recording[], order: SortOrder): Recording[] {
  if (order === 'title') return sortByTitle(recordings);
  return [...recordings].sort(order === 'date' ? compareDates : compareSizes);
}
