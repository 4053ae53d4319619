import { act, screen, waitFor } from 'expo-router/testing-library';

import type { FakeDevice } from '@/__tests__/support/fakeDevice';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { pressButton, setSwitch } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { AppLock, LOCK_TIMEOUT_MS } from '@/components/auth/AppLock';
import { BiometricLockRow } from '@/components/settings/BiometricLockRow';
import { useLockStore } from '@/lib/session/lockStore';
import { type SessionUser, useSession } from '@/lib/session/useSession';

const LOCK_TITLE = 'Zaguán está bloqueado';

/** The broker has the lock on, and every biometric prompt fails until a test says otherwise. */
function renderLock({ user = BROKER as SessionUser | null, isAuthenticated = false } = {}) {
  useLockStore.setState({ enabledUserIds: [BROKER.id], isAuthenticated, isHydrated: true });
  return renderScreen(<AppLock />, {
    user,
    routes: { 'POST /auth/logout': () => undefined },
    prepareDevice: (device) => device.biometrics.authenticate.mockResolvedValue(false),
  });
}

async function simulateAbsence(device: FakeDevice, durationMs: number) {
  await act(async () => {
    device.emitForeground(false);
    jest.setSystemTime(Date.now() + durationMs);
    device.emitForeground(true);
  });
}

it('stays locked at launch when the prompt fails', async () => {
  const { device } = renderLock();
  await waitFor(() => expect(device.biometrics.authenticate).toHaveBeenCalledTimes(1));
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('unlocks when the prompt succeeds', async () => {
  const { device } = renderLock();
  device.biometrics.authenticate.mockResolvedValue(true);
  await pressButton('Desbloquear');
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
});

it.each([
  ['the timeout has passed', LOCK_TIMEOUT_MS],
  ['the clock was set back', -1],
])('locks on return when %s', async (_case, durationMs) => {
  const { device } = renderLock({ isAuthenticated: true });
  await simulateAbsence(device, durationMs);
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('stays unlocked after a short absence', async () => {
  const { device } = renderLock({ isAuthenticated: true });
  await simulateAbsence(device, LOCK_TIMEOUT_MS - 1);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it('does not lock right after a sign-in with the password', () => {
  renderLock({ user: null });
  act(() => useSession.setState({ user: BROKER }));
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it('does not lock another user of the same phone', () => {
  renderLock({ user: ADMIN });
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it('hides the content from the app switcher while the lock is on', () => {
  const { device } = renderLock({ isAuthenticated: true });
  expect(device.appSwitcher.setContentHidden).toHaveBeenLastCalledWith(true);
});

it('signs out a user who cannot unlock', async () => {
  renderLock();
  await pressButton('Cerrar sesión y usar mi contraseña');
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});

describe('turning the lock on', () => {
  async function toggleSwitch(prepareDevice?: (device: FakeDevice) => void) {
    useLockStore.setState({ enabledUserIds: [] });
    renderScreen(<BiometricLockRow />, { prepareDevice });
    await setSwitch('Bloqueo con rostro o huella', true);
  }

  it('succeeds after a prompt', async () => {
    await toggleSwitch();
    expect(useLockStore.getState().enabledUserIds).toEqual([BROKER.id]);
  });

  it('is refused when the prompt fails', async () => {
    await toggleSwitch((device) => device.biometrics.authenticate.mockResolvedValue(false));
    expect(useLockStore.getState().enabledUserIds).toEqual([]);
  });

  it('explains that the phone has nothing enrolled', async () => {
    await toggleSwitch((device) => device.biometrics.isAvailable.mockResolvedValue(false));
    expect(await screen.findByText(/Primero registra tu rostro o tu huella/)).toBeOnTheScreen();
  });
});
