import type { recordings as english } from '../en/recordings';

export const recordings: typeof english = {
  continueWatching: 'Weiterschauen',
  continue: '%{title} fortsetzen',
  count: { one: '1 Aufnahme', other: '%{count} Aufnahmen' },
  drives: { hdd: 'Festplatte', usb: 'USB-Laufwerk' },
  openFolder: '%{name} öffnen',
  options: 'Mehr zu %{title}',
  watched: '%{percent} % gesehen',
  play: 'Abspielen',
  download: 'Herunterladen',
  needsPremium: 'Mit Premium',
  sort: 'Aufnahmen sortieren',
  sortOrders: { date: 'Neueste zuerst', title: 'Nach Titel', size: 'Größte zuerst' },
  empty: 'Keine Aufnahmen in diesem Ordner',
  emptyHint: 'Sendungen, die du im Programm aufnimmst, erscheinen unter „Aufnahmen“.',
  noLocations: 'Kein Aufnahmeordner',
  noLocationsHint: 'Schließe eine Festplatte an den Receiver an und wähle sie als Aufnahmeziel.',
};
