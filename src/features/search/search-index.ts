import { normalizeText } from '@/locales/normalize-text';

/** Per section. More rows would only slow the list's layout on each keystroke. */
export const MAX_RESULT_COUNT = 100;

export type SearchIndex<Item> = { item: Item; text: string }[];

/** Normalizes each text once, so that a keystroke costs only substring comparisons. */
export function buildSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map((item) => ({ item, text: normalizeText(getText(item)) }));
}

function splitWords(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** The entries whose text contains every word of `query`, in index order. */
export function filterIndex<Item>(index: SearchIndex<Item>, query: string): SearchIndex<Item> {
  const words = splitWords(query);
  if (words.length === 0) return [];
  return words.reduce((entries, word) => entries.filter(({ text }) => text.includes(word)), index);
}

/** Every match of `query`. Texts that start with its first word come first. */
export function findMatches<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const [firstWord = ''] = splitWords(query);
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const { item, text } of filterIndex(index, query)) {
    (text.startsWith(firstWord) ? prefixMatches : otherMatches).push(item);
  }
  return prefixMatches.concat(otherMatches);
}
