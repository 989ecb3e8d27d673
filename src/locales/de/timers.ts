import type { timers as english } from '../en/timers';

export const timers: typeof english = {
  watch: { tv: 'Sender ansehen', radio: 'Sender hören' },
  record: 'Aufnehmen',
  cancel: { waiting: 'Timer löschen', running: 'Aufnahme beenden' },
  state: { waiting: 'Wird aufgenommen', running: 'Aufnahme läuft' },
  stopTitle: 'Aufnahme von „%{title}“ beenden?',
  stopMessage: 'Was bisher aufgenommen wurde, bleibt auf dem Receiver.',
  stopConfirm: 'Jetzt beenden',
  recordFailed: 'Timer nicht angelegt',
  cancelFailed: 'Timer nicht gelöscht',
  notRecordable: 'Der Receiver kann diesen Sender nicht aufnehmen.',
  ended: 'Vorbei',
  noInformation: 'Keine Informationen',
  noDescription: 'Der Sender liefert keine Beschreibung.',
};
