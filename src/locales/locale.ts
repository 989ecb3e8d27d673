import { getCalendars, getLocales } from 'expo-localization';

const SUPPORTED_LANGUAGES = ['en', 'de'] as const;

export interface AppLocale {
  language: (typeof SUPPORTED_LANGUAGES)[number];
  /** BCP 47 tag for dates and numbers, such as `de-CH`. */
  languageTag: string;
  /** The device's 12-hour setting; undefined follows `languageTag`. */
  uses12HourClock?: boolean;
}

/** Picks the first of the device's languages that the app has, or else English. */
export function resolveLocale(deviceLanguageTags: readonly string[]): AppLocale {
  for (const languageTag of deviceLanguageTags) {
    const language = SUPPORTED_LANGUAGES.find((code) => code === languageTag.split('-')[0]);
    if (language) return { language, languageTag };
  }
  return { language: 'en', languageTag: 'en-GB' };
}

function readDeviceLocale(): AppLocale {
  const uses24HourClock = getCalendars()[0].uses24hourClock;
  return {
    ...resolveLocale(getLocales().map((locale) => locale.languageTag)),
    uses12HourClock: uses24HourClock === null ? undefined : !uses24HourClock,
  };
}

let activeLocale: AppLocale | undefined;

/** The device's locale is read once per launch. */
export function getLocale(): AppLocale {
  activeLocale ??= readDeviceLocale();
  return activeLocale;
}

export function setLocale(locale: AppLocale): void {
  activeLocale = locale;
}
