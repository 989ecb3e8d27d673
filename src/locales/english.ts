import { channels } from './en/channels';
import { common } from './en/common';
import { settings } from './en/settings';
import { premium } from './en/premium';
import { components } from './en/components';
import { format } from './en/format';
import { languages } from './en/languages';
import { player } from './en/player';
import { receiverErrors } from './en/receiver-errors';
import { receivers } from './en/receivers';
import { receiverEditor } from './en/receiver-editor';
import { startup } from './en/startup';

export const english = {
  channels,
  common,
  settings,
  premium,
  components,
  format,
  languages,
  player,
  receiverErrors,
  receivers,
  receiverEditor,
  startup,
};
