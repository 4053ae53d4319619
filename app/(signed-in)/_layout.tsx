export { SignedInNavigator as default } from '@/components/navigation/SignedInNavigator';

// A screen opened by a link or a notification has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
