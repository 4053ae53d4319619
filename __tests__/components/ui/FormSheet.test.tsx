import { act, screen, waitFor } from 'expo-router/testing-library';
import { z } from 'zod';

import { fillField, pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { closeScreen } from '@/components/ui/closeScreen';
import { AmountField } from '@/components/ui/form/AmountField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { useForm } from '@/components/ui/form/useForm';
import { ApiError, ConnectionError } from '@/lib/api/errors';
import { amountField } from '@/lib/domain/fields';

const schema = z.object({ amountCents: amountField, bankId: z.string() });

function renderForm(onSubmit = jest.fn(), onSuccess: () => void = closeScreen) {
  function SampleSheet() {
    const form = useForm({
      schema,
      initialValues: { amountCents: '', bankId: '' },
      onSubmit,
      onSuccess,
    });
    return (
      <FormSheet form={form} title="Monto nuevo" submitLabel="Guardar">
        <AmountField name="amountCents" label="Monto" />
        <SelectField name="bankId" label="Banco" options={[{ value: 'hsbc', label: 'HSBC' }]} />
      </FormSheet>
    );
  }
  return { onSubmit, ...renderScreen(<SampleSheet />) };
}

function createValidationError(fieldErrors: Record<string, string>) {
  return new ApiError(422, { code: 'invalid', message: 'Revisa los datos.', fieldErrors });
}

async function submitAmount() {
  await fillField('Monto', '2600000');
  await pressButton('Guardar');
}

it('submits the output of the schema', async () => {
  const { onSubmit } = renderForm();
  await selectOption('Banco', 'hsbc');
  await submitAmount();
  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({ amountCents: 260_000_000, bankId: 'hsbc' }),
  );
});

it('shows a validation error and does not submit', async () => {
  const { onSubmit } = renderForm();
  await pressButton('Guardar');
  expect(await screen.findByRole('alert')).toHaveTextContent('Escribe el monto.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('submits once when the button is pressed again during the request', async () => {
  const { onSubmit } = renderForm(jest.fn(() => new Promise(() => {})));
  await submitAmount();
  await pressButton('Guardar');
  await screen.findByRole('button', { name: 'Guardar', busy: true });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('submits once when the button is pressed again after saving', async () => {
  const onSuccess = jest.fn();
  const { onSubmit } = renderForm(jest.fn(), onSuccess);
  await submitAmount();
  await waitFor(() => expect(onSuccess).toHaveBeenCalled());
  await pressButton('Guardar');
  await screen.findByRole('button', { name: 'Guardar', busy: false });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("shows the server's error beside its field until that field changes", async () => {
  renderForm(jest.fn().mockRejectedValue(createValidationError({ amountCents: 'Es muy alto.' })));
  await submitAmount();
  expect(await screen.findByRole('alert')).toHaveTextContent('Es muy alto.');

  await fillField('Monto', '100');
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

it("shows the server's error about a field that the form lacks", async () => {
  renderForm(jest.fn().mockRejectedValue(createValidationError({ code: 'El código venció.' })));
  await submitAmount();
  expect(await screen.findByRole('alert')).toHaveTextContent('El código venció.');
});

it('retries with the same values after a connection failure', async () => {
  const { onSubmit } = renderForm(jest.fn().mockRejectedValueOnce(new ConnectionError(false)));
  await submitAmount();
  await pressButton('Reintentar');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(onSubmit.mock.calls[1]).toEqual(onSubmit.mock.calls[0]);
});

it('plays the error haptic when saving fails', async () => {
  const { device } = renderForm(jest.fn().mockRejectedValue(new ConnectionError(false)));
  await submitAmount();
  await waitFor(() => expect(device.haptics.play).toHaveBeenCalledWith('error'));
});

it('disables saving while offline and says why', async () => {
  const { device } = renderForm();
  await act(async () => device.emitConnected(false));
  expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
  expect(screen.getByText('Necesitas conexión para guardar.')).toBeOnTheScreen();
});

it('closes with no prompt when nothing was edited', async () => {
  renderForm();
  await pressButton('Cerrar');
  expect(screen).toHavePathname('/');
});

it('keeps the edits when the user declines to discard them', async () => {
  renderForm();
  await fillField('Monto', '2600000');
  await pressButton('Cerrar');
  await pressButton('Seguir editando');
  expect(screen.getByLabelText('Monto')).toHaveDisplayValue('$2,600,000');
});

it('closes when the user confirms discarding the edits', async () => {
  renderForm();
  await fillField('Monto', '2600000');
  await pressButton('Cerrar');
  await pressButton('Descartar');
  await waitFor(() => expect(screen).toHavePathname('/'));
});
