import { common } from './en/common';
import { format } from './en/format';
import { languages } from './en/languages';

export const english = {
  common,
  format,
  languages,
};
