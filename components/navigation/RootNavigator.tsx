import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AppLock } from '@/components/auth/AppLock';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSession } from '@/lib/session/useSession';
import { useSyncNativeTheme } from '@/lib/theme/useSyncNativeTheme';
import { useTheme } from '@/lib/theme/useTheme';

/** Routes outside the two protected groups, such as the client portal, need no account. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSession((session) => session.user !== null);
  const { colors, scheme } = useTheme();
  useSyncNativeTheme();

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme: Theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <AppLock />
    </ThemeProvider>
  );
}
