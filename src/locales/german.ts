import { common } from './de/common';
import { components } from './de/components';
import { format } from './de/format';
import { languages } from './de/languages';
import { player } from './de/player';
import { startup } from './de/startup';
import type { english } from './english';

export const german: typeof english = {
  common,
  components,
  format,
  languages,
  player,
  startup,
};
