import { common } from './en/common';
import { components } from './en/components';
import { format } from './en/format';
import { languages } from './en/languages';
import { player } from './en/player';
import { startup } from './en/startup';

export const english = {
  common,
  components,
  format,
  languages,
  player,
  startup,
};
