import { screen, waitFor } from '@testing-library/react-native';

import { buildCommission, PARTICIPANTS } from '@/__tests__/support/fixtures/commissions';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { SplitFormSheet } from '@/components/commissions/SplitFormSheet';

const BROKER_SHARE = { partyLabel: 'Asesor', pct: '60', userId: null, isCreditBroker: true };
const AGENCY_SHARE = { partyLabel: 'Agencia', pct: '40', userId: null, isCreditBroker: false };

function renderEditor() {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  renderScreen(
    <SplitFormSheet
      title="Reparto"
      shares={buildCommission().shares}
      users={PARTICIPANTS}
      grossCents={2_000_000}
      onSubmit={onSubmit}
    />,
  );
  return onSubmit;
}

it('previews the amount and the total while typing', async () => {
  renderEditor();

  await fillField('Porcentaje del participante 2', '30');

  expect(screen.getByText('$6,000')).toBeOnTheScreen();
  expect(screen.getByText('Total: 90%')).toBeOnTheScreen();
});

it.each(['30', '40.01', ''])('blocks a 60/%s split', async (pct) => {
  renderEditor();

  await fillField('Porcentaje del participante 2', pct);

  expect(screen.getByText('El reparto debe sumar 100%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Guardar reparto' })).toBeDisabled();
});

it('gives a new participant the percentage that is left', async () => {
  renderEditor();
  await fillField('Porcentaje del participante 2', '33.33');

  await pressButton('Agregar participante');

  expect(screen.getByLabelText('Porcentaje del participante 3')).toHaveDisplayValue('6.67');
});

it('saves the shares in their new order', async () => {
  const onSubmit = renderEditor();

  await pressButton('Subir al participante 2');
  await pressButton('Guardar reparto');

  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({ shares: [AGENCY_SHARE, BROKER_SHARE] }),
  );
});

it('saves without a removed participant', async () => {
  const onSubmit = renderEditor();

  await pressButton('Quitar al participante 1');
  await fillField('Porcentaje del participante 1', '100');
  await pressButton('Guardar reparto');

  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({ shares: [{ ...AGENCY_SHARE, pct: '100' }] }),
  );
});

it('requires the name of a participant who is not a user', async () => {
  renderEditor();

  await fillField('Nombre del participante 2', ' ');
  await pressButton('Guardar reparto');

  expect(await screen.findByText('Escribe el nombre.')).toBeOnTheScreen();
});
