import { router } from 'expo-router';

/** A route that a link opened on a cold start has no history; it returns to the TV tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
