import { router } from 'expo-router';

/** Opens the Run screen if a deep link left no screen to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
