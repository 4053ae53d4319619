import { router } from 'expo-router';

/** Goes back, or to the first screen when a link opened the current one with no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
