import type { downloads as english } from '../en/downloads';

export const downloads: typeof english = {
  title: 'Downloads',
  localFiles: 'Dateien',
  storageUsed: 'geladen',
  storageFree: '%{size} frei',
  inProgress: 'Ausstehend',
  downloaded: 'Geladen',
  emptyTitle: 'Noch keine Downloads',
  emptyMessage: 'Lade eine Aufnahme herunter und sieh sie überall, auch ohne Netz.',
  browseMovies: 'Aufnahmen ansehen',
  loadFailed: 'Deine Downloads konnten nicht gelesen werden',
  states: {
    queued: 'Wartet',
    downloading: 'Wird geladen',
    paused: 'Pausiert',
    done: 'Geladen',
    failed: 'Fehlgeschlagen',
  },
  waitReasons: {
    noNetwork: 'Wartet auf ein Netz',
    noWifi: 'Wartet auf WLAN',
    unreachable: 'Wartet auf den Receiver',
    stillRecording: 'Startet nach dem Ende der Aufnahme',
    sourceChanged: 'Aufnahme geändert, beginnt neu',
  },
  amount: '%{received} von %{total}',
  percent: '%{percent} %',
  speed: '%{size}/s',
  timeLeft: 'noch %{duration}',
  starting: 'Startet …',
  stalled: 'Wartet auf Daten …',
  verifying: 'Datei wird geprüft …',
  receiverRemoved: 'Receiver entfernt',
  actions: {
    play: 'Abspielen',
    pause: 'Pausieren',
    resume: 'Fortsetzen',
    retry: 'Erneut versuchen',
    cancel: 'Download abbrechen',
    delete: 'Löschen',
    menu: 'Weitere Optionen',
  },
  actionLabel: '%{action}: %{title}',
  deleteTitle: '„%{title}“ löschen?',
  deleteMessage: 'Nur die Kopie auf diesem Gerät wird gelöscht.',
  deleteFailed: 'Der Download konnte nicht gelöscht werden',
  added: 'Zu Downloads hinzugefügt',
  startsOnWifi: 'Der Download startet im WLAN',
  alreadyDownloaded: 'Bereits geladen',
  startFailed: 'Der Download konnte nicht gestartet werden',
  shortage:
    'Mit dieser Aufnahme brauchen deine Downloads %{required}, frei sind %{free}. Lösche etwas und versuche es erneut.',
  failures: {
    notEnoughStorage: {
      title: 'Nicht genug Speicher',
      detail: 'Schaffe Platz auf diesem Gerät und versuche es erneut.',
    },
    diskFull: {
      title: 'Der Gerätespeicher ist voll',
      detail: 'Deine anderen Downloads bleiben erhalten. Schaffe Platz und versuche es erneut.',
    },
    fileMissing: {
      title: 'Nicht auf dem Receiver gefunden',
      detail: 'Die Aufnahme wurde verschoben oder gelöscht, oder ihre Festplatte fehlt.',
    },
    invalidFile: {
      title: 'Die Datei kam unvollständig an',
      detail: 'Der Receiver hat nicht die ganze Aufnahme gesendet. Versuche es erneut.',
    },
    unknownSize: {
      title: 'Die Aufnahme ist leer oder unlesbar',
      detail: 'Der Receiver nennt keine Größe. Prüfe, ob sie auf deinem Fernseher läuft.',
    },
    receiverRemoved: {
      title: 'Unvollständig, Receiver entfernt',
      detail: 'Füge den Receiver wieder hinzu und lade die Aufnahme neu.',
    },
    filesLost: {
      title: 'Nicht mehr auf diesem Gerät',
      detail: 'Backups enthalten keine Downloads. Versuche es erneut, um sie neu zu laden.',
    },
    unknown: {
      title: 'Download fehlgeschlagen',
      detail: 'Die Datei konnte auf diesem Gerät nicht gespeichert werden. Versuche es erneut.',
    },
  },
};
