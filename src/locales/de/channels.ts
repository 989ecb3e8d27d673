import type { channels as english } from '../en/channels';

export const channels: typeof english = {
  title: { tv: 'TV', radio: 'Radio' },
  search: 'Suchen',
  guide: 'Programm',
  allBouquets: 'Alle Bouquets',
  bouquets: 'Bouquets',
  bouquet: 'Bouquet',
  recentlyWatched: { tv: 'Zuletzt gesehen', radio: 'Zuletzt gehört' },
  playAgain: 'Zurück zu %{name}',
  channelNumber: 'Sender %{number}',
  nextEvent: 'danach um %{time}: %{title}',
  status: { playing: 'Läuft', tunerBusy: 'Tuner belegt', unsupported: 'Nur am TV' },
  unsupportedMessage:
    'Dieser Sender braucht ein Plugin, das auf dem Receiver läuft. Du kannst ihn nur am Fernseher sehen.',
  empty: { tv: 'Keine Sender in diesem Bouquet', radio: 'Keine Radiosender' },
  emptyHint: 'Füge am Receiver Sender hinzu und aktualisiere dann die Liste.',
  noBouquets: { tv: 'Keine TV-Bouquets', radio: 'Keine Radiosender' },
  noBouquetsHint: 'Lege am Receiver ein Bouquet an und aktualisiere dann die Liste.',
};
