import type licenceTexts from './licence-texts.json';

/** A tuple, so that the tables have one line per library. */
export type Library = readonly [
  name: string,
  licence: keyof typeof licenceTexts,
  copyright: string,
  sourceUrl: string,
  /** Set when only this platform's build contains the library. */
  platform?: 'android' | 'ios',
];
