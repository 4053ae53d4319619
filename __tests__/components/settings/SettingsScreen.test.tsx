import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildBank, buildTeam } from '@/__tests__/support/fixtures/agency';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { fillField, isSwitchOn, pressButton, setSwitch } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ProfileSheet } from '@/components/settings/ProfileSheet';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { SetupCard } from '@/components/settings/SetupCard';
import { useSession } from '@/lib/session/useSession';

it('hides the agency section from a broker', async () => {
  renderScreen(<SettingsScreen />);
  await screen.findByText('Seguridad');
  expect(screen.queryByText('Tu agencia')).toBeNull();
});

it('points an admin to the active banks that have no rate', async () => {
  const items = [
    buildBank(),
    buildBank({ commissionRatePct: null }),
    buildBank({ commissionRatePct: null, active: false }),
  ];
  renderScreen(<SettingsScreen />, {
    user: ADMIN,
    routes: { 'GET /team': () => buildTeam(), 'GET /banks': () => ({ items, nextCursor: null }) },
  });
  expect(await screen.findByText('1 banco sin tasa')).toBeOnTheScreen();
});

it('stores the chosen theme on the phone', async () => {
  renderScreen(<SettingsScreen />);
  fireEvent.press(screen.getByRole('tab', { name: 'Oscuro' }));
  await waitFor(async () => expect(await AsyncStorage.getItem('theme')).toContain('"dark"'));
});

it('turns the mail switch back when saving fails', async () => {
  renderScreen(<SettingsScreen />, {
    routes: { 'PATCH /me': () => createErrorResponse(503, { message: 'Intenta más tarde.' }) },
  });
  await setSwitch('Aviso por correo', false);
  await screen.findByText('Intenta más tarde.');
  await waitFor(() => expect(isSwitchOn('Aviso por correo')).toBe(true));
});

it('keeps the session when signing out is canceled', async () => {
  renderScreen(<SettingsScreen />);
  await pressButton('Cerrar sesión');
  await pressButton('Cancelar');
  await screen.findByRole('button', { name: 'Cerrar sesión', busy: false });
  expect(useSession.getState().user).toEqual(BROKER);
});

it("updates the session's user with the saved profile", async () => {
  renderScreen(<ProfileSheet />, {
    routes: { 'PATCH /me': ({ body }) => ({ ...BROKER, ...(body as object) }) },
  });
  useSession.setState({ expiresAt: '2999-01-01T00:00:00Z' });
  await fillField('WhatsApp (opcional)', '+52 55 5550 0142');
  await pressButton('Guardar perfil');
  await waitFor(() => expect(useSession.getState().user?.phone).toBe('5555500142'));
});

it('lists only the pending set-up steps', () => {
  renderScreen(
    <SetupCard
      progress={{
        hasBankRates: true,
        hasGoal: false,
        hasPrivacyDetails: true,
        hasTeam: true,
        hasClient: true,
      }}
    />,
  );
  expect(screen.getByRole('button')).toHaveTextContent(/Fija la meta del mes/);
});
