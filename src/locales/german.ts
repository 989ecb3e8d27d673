import { channels } from './de/channels';
import { common } from './de/common';
import { settings } from './de/settings';
import { premium } from './de/premium';
import { components } from './de/components';
import { downloads } from './de/downloads';
import { format } from './de/format';
import { guide } from './de/guide';
import { languages } from './de/languages';
import { player } from './de/player';
import { receiverErrors } from './de/receiver-errors';
import { receivers } from './de/receivers';
import { recordings } from './de/recordings';
import { receiverEditor } from './de/receiver-editor';
import { search } from './de/search';
import { startup } from './de/startup';
import { timers } from './de/timers';
import type { english } from './english';

export const german: typeof english = {
  channels,
  common,
  settings,
  premium,
  components,
  downloads,
  format,
  guide,
  languages,
  player,
  receiverErrors,
  receivers,
  recordings,
  receiverEditor,
  search,
  startup,
  timers,
};
