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

/** Removes the differences that searching and sorting ignore: case, diacritics and quotes. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(QUOTES, '');
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
