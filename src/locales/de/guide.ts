import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  title: 'Programm',
  now: 'Jetzt',
  onNow: 'läuft gerade',
  time: 'Angezeigte Zeit',
  changeBouquet: '%{name}, Bouquet wechseln',
  notLoaded: 'Nicht geladen',
  empty: 'Keine Programmdaten',
  emptyHint:
    'Der Receiver empfängt Programmdaten, während ein Sender läuft. Lass einen dieser Sender eine Minute laufen und tippe dann auf „Aktualisieren“.',
};
