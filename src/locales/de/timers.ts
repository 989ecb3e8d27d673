import type { timers as english } from '../en/timers';

export const timers: typeof english = {
  watch: { tv: 'Sender ansehen', radio: 'Sender hören' },
  record: 'Aufnehmen',
  cancel: { waiting: 'Timer löschen', running: 'Aufnahme beenden' },
  state: { waiting: 'Aufnahme geplant', running: 'Aufnahme läuft' },
  confirmations: {
    running: {
      title: 'Aufnahme von „%{name}“ beenden?',
      message: 'Was bisher aufgenommen wurde, bleibt auf dem Receiver.',
      confirm: 'Jetzt beenden',
    },
    shared: {
      title: 'Timer „%{name}“ löschen?',
      message:
        'Er kann auch andere Sendungen aufnehmen, die dann ebenfalls entfallen. Vorhandene Aufnahmen bleiben auf dem Receiver.',
      confirm: 'Ganzen Timer löschen',
    },
  },
  recordFailed: 'Timer nicht angelegt',
  cancelFailed: 'Timer nicht gelöscht',
  notRecordable: 'Der Receiver kann diesen Sender nicht aufnehmen.',
  ended: 'Vorbei',
  noInformation: 'Keine Informationen',
  noDescription: 'Der Sender liefert keine Beschreibung.',
};
