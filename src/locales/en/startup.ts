export const startup = {
  storageFailedTitle: 'Your data could not be opened',
  storageFailedMessage:
    'Free up some storage and try again. Your downloads are safe.\n\nDetails: %{cause}',
  storageTooNew: 'It was saved by a newer version of Sidetuner. Update the app to open it.',
  reset: 'Reset app data',
  resetTitle: 'Reset app data?',
  resetMessage:
    'Your receivers, settings and resume positions are erased. Your downloads are kept.',
  resetConfirm: 'Reset',
  crashTitle: 'Something went wrong',
  crashMessage:
    'Your receivers and downloads are safe. If it happens again, share the diagnostics log from Settings.',
  restart: 'Start again',
  notFoundTitle: 'This link leads nowhere',
  notFoundMessage: 'Sidetuner cannot open it.',
  showChannels: 'Show channels',
};
