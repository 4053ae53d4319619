import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { StageChangeSheet } from '@/components/stages/StageChangeSheet';
import type { StageChangeRequest, StageStatus } from '@/lib/api/generated';

const STAGE_ROUTE = 'POST /credits/:creditId/stage';
const READY_TO_SIGN = buildCredit({
  stage: 'formalizacion',
  allowedStages: ['firmado', 'rechazado', 'cancelado'],
});

function renderSheet(credit = buildCredit()) {
  const rendered = renderScreen(<StageChangeSheet />, {
    params: { creditId: credit.id },
    // 19:30 on 31 March in Mexico City.
    now: '2027-04-01T01:30:00Z',
    routes: {
      'GET /credits/:creditId': () => credit,
      [STAGE_ROUTE]: ({ body }: { body: StageChangeRequest }) => ({
        ...credit,
        ...body,
        stage: body.toStage,
      }),
    },
  });
  const listBodies = () => rendered.server.getRequests(STAGE_ROUTE).map(({ body }) => body);
  return { ...rendered, listBodies };
}

async function selectMove(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('sends the stage that the user saw, with the note', async () => {
  const { listBodies } = renderSheet();
  await fillField('Nota (opcional)', 'Folio 4821');

  await pressButton('Pasar a Enviado al banco');
  await screen.findByText('Pasó a Enviado al banco');

  expect(listBodies()).toEqual([
    { fromStage: 'integracion', toStage: 'enviado_banco', note: 'Folio 4821' },
  ]);
});

it('offers to reopen a rejected credit', async () => {
  renderSheet(buildCredit({ stage: 'rechazado', allowedStages: ['integracion', 'cancelado'] }));

  expect(await screen.findByRole('button', { name: 'Reabrir en Integración' })).toBeEnabled();
});

it('needs no signing data to cancel a credit that was ready to sign', async () => {
  const { listBodies } = renderSheet(READY_TO_SIGN);
  await selectMove(/Cancelado/);

  await pressButton('Cancelar solicitud');
  await screen.findByText('Pasó a Cancelado');

  expect(listBodies()).toEqual([{ fromStage: 'formalizacion', toStage: 'cancelado', note: null }]);
});

it("dates a signing with Mexico City's day", async () => {
  const { listBodies } = renderSheet(READY_TO_SIGN);
  await pressButton('Usar lo solicitado: $2,600,000');

  await pressButton('Registrar firma');
  await screen.findByText('¡Crédito firmado!');

  expect(listBodies()).toMatchObject([{ signedAt: '2027-03-31', signedCents: 260_000_000 }]);
});

it('warns about a signed amount above the requested one', async () => {
  renderSheet(READY_TO_SIGN);

  await fillField('Monto firmado', '26000000');

  expect(screen.getByText(/^Es más de lo solicitado \(\$2,600,000\)/)).toBeOnTheScreen();
});

it('offers a WhatsApp congratulation after a signing', async () => {
  const { device } = renderSheet(READY_TO_SIGN);
  await fillField('Monto firmado', '2500000');
  await pressButton('Registrar firma');

  await pressButton('Felicitar por WhatsApp');

  expect(device.linking.openUrl).toHaveBeenCalledWith(
    expect.stringContaining(
      `https://wa.me/525555500142?text=${encodeURIComponent('¡Felicidades, Ángela!')}`,
    ),
  );
});

describe('when another user moved the credit first', () => {
  async function submitOutdatedMove(
    currentStatus: Partial<StageStatus> = { stage: 'enviado_banco', allowedStages: ['autorizado'] },
  ) {
    const credit = buildCredit();
    const rendered = renderSheet(credit);
    await fillField('Nota (opcional)', 'Folio 4821');
    rendered.server.setRoutes({
      'GET /credits/:creditId': () => ({
        ...credit,
        ...currentStatus,
      }),
      [STAGE_ROUTE]: () =>
        createErrorResponse(409, { code: 'stage_changed', message: 'Ya cambió.' }),
    });
    await pressButton('Pasar a Enviado al banco');
    await screen.findByText(/^Ahora está en/);
    return rendered;
  }

  it('blocks the move until the user accepts the new stage', async () => {
    await submitOutdatedMove();

    expect(screen.getByRole('button', { name: 'Pasar a Enviado al banco' })).toBeDisabled();
  });

  it('says that no move is left after a cancellation', async () => {
    await submitOutdatedMove({ stage: 'cancelado', allowedStages: [] });

    expect(screen.getByText('Un crédito cancelado ya no cambia de etapa.')).toBeOnTheScreen();
  });

  it('continues from the new stage and keeps the note', async () => {
    const { listBodies } = await submitOutdatedMove();

    await pressButton('Continuar desde Enviado al banco');
    await pressButton('Pasar a Autorizado');

    await waitFor(() =>
      expect(listBodies()[1]).toEqual({
        fromStage: 'enviado_banco',
        toStage: 'autorizado',
        note: 'Folio 4821',
      }),
    );
  });
});
