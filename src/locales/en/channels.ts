export const channels = {
  title: { tv: 'TV', radio: 'Radio' },
  search: 'Search',
  guide: 'Guide',
  allBouquets: 'All bouquets',
  bouquets: 'Bouquets',
  bouquet: 'Bouquet',
  recentlyWatched: { tv: 'Recently watched', radio: 'Recently played' },
  playAgain: 'Back to %{name}',
  channelNumber: 'channel %{number}',
  nextEvent: 'next at %{time}: %{title}',
  status: { playing: 'Playing', tunerBusy: 'Tuner busy', unsupported: 'TV only' },
  unsupportedMessage:
    'This channel needs a plugin that runs on the receiver, so it plays only on your TV.',
  empty: { tv: 'No channels in this bouquet', radio: 'No radio stations' },
  emptyHint: 'Add some to the bouquet on your receiver, then refresh.',
  noBouquets: { tv: 'No TV bouquets', radio: 'No radio stations' },
  noBouquetsHint: 'Create a bouquet on your receiver, then refresh.',
};
