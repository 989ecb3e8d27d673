import type { startup as english } from '../en/startup';

export const startup: typeof english = {
  storageFailedTitle: 'Deine Daten lassen sich nicht öffnen',
  storageFailedMessage:
    'Gib Speicherplatz frei und versuche es erneut. Deine Downloads bleiben erhalten.\n\nDetails: %{cause}',
  storageTooNew:
    'Sie stammen aus einer neueren Version von Sidetuner. Aktualisiere die App, um sie zu öffnen.',
  reset: 'App-Daten zurücksetzen',
  resetTitle: 'App-Daten zurücksetzen?',
  resetMessage:
    'Receiver, Einstellungen und Wiedergabepositionen werden gelöscht. Deine Downloads bleiben erhalten.',
  resetConfirm: 'Zurücksetzen',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage:
    'Deine Receiver und Downloads bleiben erhalten. Passiert es wieder, teile das Diagnoseprotokoll in den Einstellungen.',
  restart: 'Neu starten',
  notFoundTitle: 'Dieser Link führt ins Leere',
  notFoundMessage: 'Sidetuner kann ihn nicht öffnen.',
  showChannels: 'Sender anzeigen',
};
