export const search = {
  field: 'Search',
  placeholder: 'Channel, number or title',
  clear: 'Clear search',
  channels: { tv: 'Channels', radio: 'Stations' },
  programmes: 'Programmes',
  idle: 'Search channels and recordings',
  idleHint: 'Type a name, a channel number or the title of a programme.',
  empty: 'Nothing found for “%{query}”',
  emptyHint: 'Check the spelling, or try fewer words.',
  moreResults: 'There are more results. Keep typing to narrow them down.',
  savedOnly: 'Searching what is saved on this device',
};
