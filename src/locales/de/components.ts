import type { components as english } from '../en/components';

export const components: typeof english = {
  loading: 'Wird geladen',
  closeSheet: 'Ausblenden',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  tabs: {
    tv: 'TV',
    radio: 'Radio',
    movies: 'Aufnahmen',
    downloads: 'Downloads',
    settings: 'Einstellungen',
  },
};
