import type { search as english } from '../en/search';

export const search: typeof english = {
  field: 'Suche',
  placeholder: 'Sender, Nummer oder Titel',
  clear: 'Suche löschen',
  channels: { tv: 'Sender', radio: 'Sender' },
  programmes: 'Sendungen',
  idle: 'Sender und Aufnahmen suchen',
  idleHint: 'Gib einen Namen, eine Sendernummer oder den Titel einer Sendung ein.',
  empty: 'Keine Treffer für „%{query}“',
  emptyHint: 'Prüfe die Schreibweise oder versuche es mit weniger Wörtern.',
  emptyTab: 'Hier gibt es nichts zu „%{query}“',
  otherTabHint: 'Unter „%{tab}“ gibt es Treffer.',
  showResults: 'Treffer anzeigen',
  moreResults: 'Es gibt weitere Treffer. Tippe weiter, um sie einzugrenzen.',
  savedOnly: 'Nur gespeicherte Listen',
};
