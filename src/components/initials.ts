// Whitespace and ASCII punctuation, so that letters of every script stay in their word.
const WORD_SEPARATOR = /[\s!-/:-@[-`{-~]+/;
const QUALITY_SUFFIX = /^(sd|hd|fhd|uhd|4k)$/i;

/** Up to two capitals: "VL" for "Valley Local HD", "AR" for "arte". */
export function getInitials(name: string): string {
  const words = name
    .split(WORD_SEPARATOR)
    .filter((word, index) => word !== '' && (index === 0 || !QUALITY_SUFFIX.test(word)));
  const characters =
    words.length === 1 ? words.flatMap((word) => [...word]) : words.map((word) => [...word][0]);
  return characters.slice(0, 2).join('').toUpperCase();
}
