import { screen, waitFor } from '@testing-library/react-native';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import { buildRequirement } from '@/__tests__/support/fixtures/documents';
import { createId } from '@/__tests__/support/fixtures/ids';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { PortalLinkCard } from '@/components/portal-links/PortalLinkCard';
import { SendPortalLinkButton } from '@/components/portal-links/SendPortalLinkButton';
import type { CreditDetail, PortalLinkStatus } from '@/lib/api/generated';
import { useCredit } from '@/lib/queries/credits';

const CREATE_ROUTE = 'POST /credits/:creditId/portal-link';
const FIRST_URL = 'https://zaguan.test/portal/1';

function buildLink(fields: Partial<PortalLinkStatus> = {}): PortalLinkStatus {
  return {
    id: createId(),
    createdAt: '2027-01-12T18:00:00Z',
    expiresAt: '2027-02-11T18:00:00Z',
    isExpired: false,
    lastOpenedAt: null,
    ...fields,
  };
}

function LinkControls({ creditId }: { creditId: string }) {
  const credit = useCredit(creditId).data;
  if (!credit) return null;
  return (
    <>
      <PortalLinkCard credit={credit} />
      <SendPortalLinkButton credit={credit} />
    </>
  );
}

function renderControls(fields: Partial<CreditDetail> = {}, { isOffline = false } = {}) {
  const credit = buildCredit({ documents: [buildRequirement({ status: 'missing' })], ...fields });
  let linkCount = 0;
  const routes = {
    'GET /credits/:creditId': () => credit,
    [CREATE_ROUTE]: () => {
      credit.portalLink = buildLink();
      return { ...credit.portalLink, url: `https://zaguan.test/portal/${++linkCount}` };
    },
    'DELETE /credits/:creditId/portal-link': () => {
      credit.portalLink = null;
    },
  };
  const now = '2027-01-21T18:00:00Z';
  return {
    credit,
    ...renderScreen(<LinkControls creditId={credit.id} />, { routes, now, isOffline }),
  };
}

type Device = ReturnType<typeof renderControls>['device'];

async function sendLink(device: Device) {
  device.sharing.shareText.mockClear();
  await pressButton('Enviar liga al cliente');
  return waitForSharedText(device);
}

async function waitForSharedText({ sharing }: Device) {
  await waitFor(() => expect(sharing.shareText).toHaveBeenCalled());
  return sharing.shareText.mock.lastCall?.[0];
}

async function waitForOpenedUrl({ linking }: Device) {
  await waitFor(() => expect(linking.openUrl).toHaveBeenCalled());
  return decodeURIComponent(linking.openUrl.mock.lastCall![0]);
}

describe('sending the link', () => {
  it('shares and copies a new link', async () => {
    const { device } = renderControls();

    expect(await sendLink(device)).toContain(FIRST_URL);
    expect(device.clipboard.copyText).toHaveBeenCalledWith(FIRST_URL);
  });

  it('resends the same link while it is active', async () => {
    const { device } = renderControls();
    await sendLink(device);

    expect(await sendLink(device)).toContain(FIRST_URL);
  });

  it('replaces an expired link without asking', async () => {
    const { device } = renderControls({ portalLink: buildLink({ isExpired: true }) });

    expect(await sendLink(device)).toContain(FIRST_URL);
  });

  it('neither resends nor revokes after another phone replaced the link', async () => {
    const { credit, device, server } = renderControls();
    await sendLink(device);
    await screen.findByText('Liga activa');
    credit.portalLink = buildLink();

    await pressButton('Enviar liga al cliente');

    expect(await screen.findByText('La liga no está en este teléfono')).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  it('warns before replacing the link of another phone', async () => {
    const { device, server } = renderControls({ portalLink: buildLink() });
    await pressButton('Enviar liga al cliente');
    await pressButton(/Generar nueva liga/);
    await screen.findByText(/La liga que tiene Ángela dejará de funcionar/);
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);

    await pressButton('Generar y enviar');

    expect(await waitForSharedText(device)).toContain(FIRST_URL);
  });

  it('shows why the server refused', async () => {
    const { server } = renderControls();
    server.setRoutes({
      [CREATE_ROUTE]: () => createErrorResponse(409, { message: 'Ya se firmó.' }),
    });

    await pressButton('Enviar liga al cliente');

    expect(await screen.findByText('Ya se firmó.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    renderControls({}, { isOffline: true });

    await pressButton('Enviar liga al cliente');

    expect(await screen.findByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  });
});

describe('the link card', () => {
  it('shows the expiry and the last opening', async () => {
    renderControls({ portalLink: buildLink({ lastOpenedAt: '2027-01-21T17:48:00Z' }) });

    expect(
      await screen.findByText(/Vence el 11 de febrero\sAbierta hace 12 min/),
    ).toBeOnTheScreen();
  });

  it('reminds in the client’s WhatsApp chat with the same link', async () => {
    const { device } = renderControls();
    await sendLink(device);

    await pressButton('Recordar por WhatsApp');

    expect(await waitForOpenedUrl(device)).toMatch(/wa\.me\/525555500142.*• INE.*portal\/1$/s);
  });

  it('reminds without the link from another phone', async () => {
    const { device } = renderControls({ portalLink: buildLink() });

    await pressButton('Recordar por WhatsApp');

    expect(await waitForOpenedUrl(device)).toContain('en la liga que ya te enviamos');
  });

  it('falls back to the share sheet when WhatsApp does not open', async () => {
    const { device } = renderControls({ portalLink: buildLink() });
    device.linking.openUrl.mockResolvedValue(false);

    await pressButton('Recordar por WhatsApp');

    expect(await waitForSharedText(device)).toContain('• INE');
  });

  it('offers no reminder when nothing is missing', async () => {
    renderControls({ portalLink: buildLink(), documents: [] });

    await screen.findByText('Liga activa');

    expect(screen.queryByText('Recordar por WhatsApp')).toBeNull();
  });

  it('revokes the link after a confirmation', async () => {
    renderControls({ portalLink: buildLink() });
    await pressButton('Opciones de la liga');
    await pressButton('Revocar liga');

    await pressButton('Revocar');

    await waitFor(() => expect(screen.queryByText('Liga activa')).toBeNull());
  });
});
