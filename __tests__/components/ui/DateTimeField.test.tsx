import { screen } from 'expo-router/testing-library';
import { Formik } from 'formik';
import { Platform } from 'react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { DateTimeField } from '@/components/ui/form/DateTimeField';

function renderTimeField(time: string, now = '2027-01-21T16:20:00Z') {
  renderScreen(
    <Formik initialValues={{ time }} onSubmit={jest.fn()}>
      <DateTimeField name="time" label="Hora" mode="time" isClearable />
    </Formik>,
    { now },
  );
}

it('opens an empty time on the next full hour in Mexico City', async () => {
  renderTimeField('');
  await pressButton('Hora: Elige la hora');
  expect(screen.getByTestId('time-picker')).toHaveDisplayValue('11:00');
});

it('opens an empty time on the last minute of the day after 23:00', async () => {
  renderTimeField('', '2027-01-22T05:20:00Z');
  await pressButton('Hora: Elige la hora');
  expect(screen.getByTestId('time-picker')).toHaveDisplayValue('23:59');
});

it('fills an empty field on opening only where the picker is inline', async () => {
  renderTimeField('');
  await pressButton('Hora: Elige la hora');
  const name = Platform.OS === 'ios' ? 'Hora: 11:00' : 'Hora: Elige la hora';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('empties a clearable field', async () => {
  renderTimeField('17:30');
  await pressButton('Quitar hora');
  expect(screen.getByRole('button', { name: 'Hora: Elige la hora' })).toBeOnTheScreen();
});
