import { languages } from './en/languages';
import { translate } from './translate';

export type LanguageCode = keyof typeof languages;

function isLanguageCode(code: string): code is LanguageCode {
  return Object.hasOwn(languages, code);
}

export function getLanguageName(code: LanguageCode): string {
  return translate(`languages.${code}`);
}

/** Sorted by name in the app's language. */
export function listLanguageCodes(): LanguageCode[] {
  return Object.keys(languages)
    .filter(isLanguageCode)
    .sort((left, right) => getLanguageName(left).localeCompare(getLanguageName(right)));
}
