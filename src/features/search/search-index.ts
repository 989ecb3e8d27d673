const NON_ASCII_CHARACTER = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Letters that Unicode does not decompose into a base letter and a mark.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Keyboards type curly quotes and apostrophes where receivers have straight ones, or none.
const QUOTES = /['"`‘’‚“”„]/g;

/** Per section. More rows would only slow the list's layout on each keystroke. */
export const MAX_RESULT_COUNT = 100;

export type SearchIndex<Item> = { item: Item; text: string }[];

function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(QUOTES, '');
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Normalizes each text once, so that a keystroke costs only substring comparisons. */
export function buildSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map((item) => ({ item, text: normalizeText(getText(item)) }));
}

/** The entries whose text contains every word of `query`, in index order. */
export function* iterateMatches<Item>(
  index: SearchIndex<Item>,
  query: string,
): Generator<{ item: Item; isPrefix: boolean }> {
  const [firstWord, ...otherWords] = normalizeText(query).split(/\s+/).filter(Boolean);
  if (firstWord === undefined) return;
  for (const { item, text } of index) {
    const matchIndex = text.indexOf(firstWord);
    if (matchIndex !== -1 && containsEveryWord(text, otherWords)) {
      yield { item, isPrefix: matchIndex === 0 };
    }
  }
}

/** Every match of `query`. Texts that start with it come first. */
export function findMatches<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const { item, isPrefix } of iterateMatches(index, query)) {
    (isPrefix ? prefixMatches : otherMatches).push(item);
  }
  return prefixMatches.concat(otherMatches);
}

function containsEveryWord(text: string, words: string[]): boolean {
  for (const word of words) {
    if (!text.includes(word)) return false;
  }
  return true;
}
