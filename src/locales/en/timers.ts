export const timers = {
  watch: { tv: 'Watch channel', radio: 'Listen to station' },
  record: 'Record',
  cancel: { waiting: 'Cancel recording', running: 'Stop recording' },
  state: { waiting: 'Will be recorded', running: 'Recording now' },
  confirmations: {
    running: {
      title: 'Stop recording “%{name}”?',
      message: 'What has been recorded so far stays on the receiver.',
      confirm: 'Stop now',
    },
    shared: {
      title: 'Delete the timer “%{name}”?',
      message:
        'It can also record other programmes, which are then cancelled too. Existing recordings stay on the receiver.',
      confirm: 'Delete timer',
    },
  },
  recordFailed: 'Recording not set',
  cancelFailed: 'Recording not cancelled',
  notRecordable: 'The receiver cannot record this channel.',
  ended: 'Ended',
  noInformation: 'No information',
  noDescription: 'The broadcaster sent no description.',
};
