export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';
export { RootNavigator as default } from '@/components/navigation/RootNavigator';
