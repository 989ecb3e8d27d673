import { I18n } from 'i18n-js';

import { english } from './english';
import { german } from './german';

/** The dotted paths to the messages of `Messages`. A `{ one, other }` object is one message. */
type MessagePath<Messages> = {
  [Name in keyof Messages & string]: Messages[Name] extends string | { one: string; other: string }
    ? Name
    : `${Name}.${MessagePath<Messages[Name]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePath<typeof english>;

/** Fills the `%{name}` placeholders; `count` also selects the plural form. */
export type MessageValues = Record<string, string | number>;

export const i18n = new I18n({ en: english, de: german });
