import { I18n } from 'i18n-js';

import { english } from './english';
import { german } from './german';
import { getLocale } from './locale';

/** The dotted paths to the messages of `Messages`. A `{ one, other }` object is one message. */
type MessagePath<Messages> = {
  [Name in keyof Messages & string]: Messages[Name] extends string | { one: string; other: string }
    ? Name
    : `${Name}.${MessagePath<Messages[Name]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePath<typeof english>;

const i18n = new I18n({ en: english, de: german });

/** `values` fills the `%{name}` placeholders; `values.count` also selects the plural form. */
export function translate(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, { ...values, locale: getLocale().language });
}
