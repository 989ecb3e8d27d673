export const guide = {
  title: 'Guide',
  now: 'Now',
  onNow: 'on now',
  time: 'Time shown',
  changeBouquet: '%{name}, change bouquet',
  notLoaded: 'Not loaded',
  empty: 'No guide data',
  emptyHint:
    'The receiver collects the guide while it is tuned in. Play one of these channels for a minute, then refresh.',
};
