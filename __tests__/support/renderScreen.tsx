import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { useToastStore } from '@/components/ui/toast';
import { ToastHost } from '@/components/ui/ToastHost';
import { DeviceContext } from '@/lib/device/DeviceContext';
import { createQueryClient } from '@/lib/queries/createQueryClient';
import { useAutomaticRefresh } from '@/lib/queries/useAutomaticRefresh';
import { connectApiClient } from '@/lib/session/connectApiClient';
import { useConnectivity } from '@/lib/session/useIsOnline';
import { SIGNED_OUT_STATE, useSession, type SessionUser } from '@/lib/session/useSession';

import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { BROKER } from './fixtures/sessionUsers';
import { API_URL, createInMemoryServer, type Routes } from './inMemoryServer';

export const SESSION_TOKEN = 'session-token';
const DEFAULT_NOW = '2027-01-10T18:00:00Z';
const SESSION_EXPIRY = '2100-01-01T00:00:00Z';

interface RenderOptions {
  /** `null` renders signed out. */
  user?: SessionUser | null;
  routes?: Routes;
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
  /** The time on the fake clock, as an ISO timestamp. */
  now?: string;
  /** Starts with no network, although `routes` still answer so that the screen has data. */
  isOffline?: boolean;
  prepareDevice?: (device: FakeDevice) => void;
}

// AppRoot loads the icon font before the first screen, and so do the tests.
beforeAll(() => Ionicons.loadFont());
afterEach(() => AsyncStorage.clear());

/**
 * Renders `screenElement` at `/screen`, pushed over `/`, with fake timers. Any other route is
 * blank, so a test asserts navigation with `expect(screen).toHavePathname`.
 */
export function renderScreen(screenElement: ReactElement, options: RenderOptions = {}) {
  const { user = BROKER, routes, params, now, isOffline = false, prepareDevice } = options;
  const server = createInMemoryServer({ 'GET /health': () => ({ status: 'ok' }), ...routes });
  const device = createFakeDevice(server);
  const queryClient = createQueryClient();

  jest.useFakeTimers({ now: new Date(now ?? DEFAULT_NOW) });
  prepareDevice?.(device);
  connectApiClient(device, { baseUrl: API_URL, fetch: server.fetch });
  useSession.setState(
    user ? { token: SESSION_TOKEN, user, expiresAt: SESSION_EXPIRY } : SIGNED_OUT_STATE,
  );
  useToastStore.setState({ toast: null });
  useConnectivity.setState({ isDeviceConnected: !isOffline, isServerReachable: true });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceContext value={device}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DeviceContext>
    );
  }

  renderRouter(
    {
      _layout: TestLayout,
      index: BlankScreen,
      screen: () => screenElement,
      '[...segments]': BlankScreen,
    },
    { wrapper: Providers },
  );
  act(() => router.push(`/screen?${new URLSearchParams(params)}` as never));
  return { device, server, queryClient };
}

function TestLayout() {
  useAutomaticRefresh();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}

function BlankScreen() {
  return null;
}
