import { channels } from './en/channels';
import { common } from './en/common';
import { settings } from './en/settings';
import { premium } from './en/premium';
import { components } from './en/components';
import { downloads } from './en/downloads';
import { format } from './en/format';
import { guide } from './en/guide';
import { languages } from './en/languages';
import { player } from './en/player';
import { receiverErrors } from './en/receiver-errors';
import { receivers } from './en/receivers';
import { recordings } from './en/recordings';
import { receiverEditor } from './en/receiver-editor';
import { search } from './en/search';
import { startup } from './en/startup';
import { timers } from './en/timers';

export const english = {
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
