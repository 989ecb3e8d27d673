/** ISO 639-1 code, then libVLC's English name and the ISO 639-2 codes used in DVB descriptors. */
const LANGUAGE_ALIASES = {
  ar: ['arabic', 'ara'],
  bg: ['bulgarian', 'bul'],
  cs: ['czech', 'ces', 'cze'],
  da: ['danish', 'dan'],
  de: ['german', 'deu', 'ger'],
  el: ['greek', 'ell', 'gre'],
  en: ['english', 'eng'],
  es: ['spanish', 'spa'],
  fi: ['finnish', 'fin'],
  fr: ['french', 'fra', 'fre'],
  hr: ['croatian', 'hrv', 'scr'],
  hu: ['hungarian', 'hun'],
  it: ['italian', 'ita'],
  nl: ['dutch', 'nld', 'dut'],
  no: ['norwegian', 'nor', 'nob', 'nb'],
  pl: ['polish', 'pol'],
  pt: ['portuguese', 'por'],
  ro: ['romanian', 'ron', 'rum'],
  ru: ['russian', 'rus'],
  sk: ['slovak', 'slk', 'slo'],
  sl: ['slovenian', 'slv'],
  sr: ['serbian', 'srp', 'scc'],
  sv: ['swedish', 'swe'],
  tr: ['turkish', 'tur'],
  uk: ['ukrainian', 'ukr'],
} satisfies Record<string, string[]>;

export type LanguageCode = keyof typeof LANGUAGE_ALIASES;

const LANGUAGE_CODES = Object.keys(LANGUAGE_ALIASES) as LanguageCode[];

/** Accepts an ISO 639 code, a BCP 47 tag or an English name, such as `Greek, Modern`. */
export function parseLanguage(text: string): LanguageCode | null {
  const [firstWord = ''] = text
    .trim()
    .toLowerCase()
    .split(/[^a-z]/);
  const isMatch = (code: LanguageCode): boolean =>
    code === firstWord || LANGUAGE_ALIASES[code].includes(firstWord);
  return LANGUAGE_CODES.find(isMatch) ?? null;
}
