export const components = {
  loading: 'Loading',
  closeSheet: 'Dismiss',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  tabs: {
    tv: 'TV',
    radio: 'Radio',
    movies: 'Movies',
    downloads: 'Downloads',
    settings: 'Settings',
  },
};
