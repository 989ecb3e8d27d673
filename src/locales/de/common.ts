import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Sidetuner',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  edit: 'Bearbeiten',
  ok: 'OK',
  off: 'Aus',
  refresh: 'Aktualisieren',
  retry: 'Wiederholen',
  openSettings: 'Einstellungen öffnen',
  saveFailed: 'Die Änderung konnte nicht gespeichert werden',
};
