export { RootLayout as default } from '@/features/startup/root-layout';

/** A deep link opens above the tabs, so that Back has a screen to return to. */
export const unstable_settings = { anchor: '(tabs)' };
