import type { receivers as english } from '../en/receivers';

export const receivers: typeof english = {
  title: 'Receiver',
  add: 'Hinzufügen',
  addReceiver: 'Receiver hinzufügen',
  editReceiver: 'Receiver bearbeiten',
  addYourReceiver: 'Verbinde deinen Receiver',
  tagline: 'Live-TV, Radio und deine Aufnahmen, in jedem Zimmer.',
  webInterfaceHint: 'Das Webinterface muss eingeschaltet sein.',
  playLocalFile: 'Lokale Datei abspielen',
  away: 'Unterwegs',
  status: {
    online: 'Online',
    offline: 'Offline',
    authError: 'Anmeldefehler',
    unknown: 'Nicht verbunden',
    checking: 'Wird geprüft',
  },
  headerLabel: '%{name}, %{status}. Receiver anzeigen',
  listTime: 'Stand der Liste: %{time}',
  listHint:
    'Tippe auf einen Receiver, um ihn zu nutzen. Wische nach links, um ihn zu bearbeiten oder zu löschen.',
  menuLabel: 'Optionen für %{name}',
  deleteTitle: '„%{name}“ löschen?',
  deleteMessage:
    'Passwort und gespeicherte Listen werden von diesem Gerät entfernt. Deine Downloads bleiben erhalten.',
  discovery: {
    title: 'Im Netzwerk gefunden',
    allow: 'Erlauben',
    permissionDeniedTitle: 'Lokales Netzwerk gesperrt',
    permissionDeniedDetail: 'Sidetuner braucht Zugriff, um deinen Receiver zu erreichen.',
  },
};
