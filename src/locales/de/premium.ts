import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  title: 'Premium',
  headline: 'Nimm deine Aufnahmen mit',
  benefits: {
    download: { title: 'Jede Aufnahme laden', detail: 'Direkt vom Receiver, in voller Qualität' },
    offline: { title: 'Offline ansehen', detail: 'Im Zug, im Flugzeug, im Urlaub' },
    keep: { title: 'Bleibt dir erhalten', detail: 'Downloads laufen auch ohne Premium' },
  },
  productName: 'Sidetuner Premium',
  offlineDownloads: 'Offline-Downloads',
  loadingPrice: 'Preis wird geladen',
  buy: 'Kaufen',
  restore: 'Kauf wiederherstellen',
  outcomes: {
    granted: 'Premium ist aktiv',
    notFound: 'Kein Kauf gefunden',
    pending: 'Der Store hat den Kauf noch nicht bestätigt',
    purchaseFailed: 'Der Kauf hat nicht geklappt. Bitte versuche es noch einmal.',
    restoreFailed:
      'Dein Kauf konnte nicht wiederhergestellt werden. Bitte versuche es noch einmal.',
    timeout: 'Store nicht erreichbar',
    unavailable: 'Store nicht verfügbar',
  },
};
