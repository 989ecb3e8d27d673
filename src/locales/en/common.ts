export const common = {
  appName: 'Sidetuner',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  ok: 'OK',
  off: 'Off',
  refresh: 'Refresh',
  retry: 'Retry',
  openSettings: 'Open settings',
  saveFailed: 'The change could not be saved',
};
