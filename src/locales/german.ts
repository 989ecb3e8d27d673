import { common } from './de/common';
import { format } from './de/format';
import { languages } from './de/languages';
import type { english } from './english';

export const german: typeof english = {
  common,
  format,
  languages,
};
