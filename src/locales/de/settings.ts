import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  receivers: 'Receiver',
  addReceiver: 'Receiver hinzufügen',
  noReceiver: 'Noch keiner eingerichtet',
  playback: {
    title: 'Wiedergabe',
    backgroundAudio: 'Ton im Hintergrund',
    seekStep: 'Sprungweite',
    defaultAspect: 'Bildformat',
    subtitleLanguage: 'Untertitelsprache',
    audioLanguage: 'Audiosprache',
    automatic: 'Automatisch',
    instantZapping: 'Sofort umschalten',
    instantZappingDetail: 'Lädt den nächsten Sender vor, wenn du zu Hause bist',
  },
  quality: { title: 'Bildqualität', home: 'Zu Hause', away: 'Unterwegs und mobil' },
  downloads: {
    title: 'Downloads',
    wifiOnly: 'Nur im WLAN laden',
    notification: 'Download-Mitteilung',
  },
  premium: {
    active: 'Aktiv',
    unlock: 'Freischalten',
    checkedAt: 'Zuletzt geprüft: %{time}',
    restore: 'Kauf wiederherstellen',
  },
  display: {
    title: 'Anzeige',
    appearance: 'Erscheinungsbild',
    dark: 'Dunkel',
    light: 'Hell',
    system: 'System',
  },
  privacy: {
    title: 'Datenschutz',
    diagnostics: 'Diagnose',
    diagnosticsDetail: 'Ein Protokoll hilft bei Problemen',
  },
  log: {
    title: 'Diagnoseprotokoll',
    note: 'Dieses Protokoll bleibt auf deinem Gerät, solange du es nicht teilst. Es enthält keine Passwörter, kann aber die Adresse deines Receivers und deine Sender nennen.',
    share: 'Teilen',
    shareFailed: 'Das Protokoll konnte nicht geteilt werden',
    readFailed: 'Das Protokoll konnte nicht gelesen werden',
    emptyTitle: 'Noch keine Einträge',
    emptyMessage: 'Wenn etwas schiefgeht, stehen hier die Details zum Teilen.',
  },
  about: { title: 'Über die App', version: 'Sidetuner %{version}' },
  licences: {
    title: 'Open-Source-Lizenzen',
    tabs: { playback: 'Wiedergabe', native: 'System', javascript: 'JavaScript' },
    note: 'Sidetuner spielt Sendungen mit libVLC und den darin enthaltenen Bibliotheken ab. Du darfst sie unter den folgenden Lizenzen nutzen, ändern und ersetzen.',
    sourceCode: 'Quellcode',
    openFailed: 'Die Seite konnte nicht geöffnet werden',
  },
};
