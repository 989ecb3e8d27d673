import { getLocale } from './locale';
import { i18n, type MessageKey, type MessageValues } from './messages';

export type { MessageKey };

export function translate(key: MessageKey, values?: MessageValues): string {
  return i18n.t(key, { ...values, locale: getLocale().language });
}
