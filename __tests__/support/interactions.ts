import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses the button named `name`. When a dialog repeats the name, its button is the last one. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value` in the Select labelled `label`, on either platform. */
export async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  fireEvent((await screen.findAllByLabelText(label)).at(-1)!, 'valueChange', value);
  if (Platform.OS === 'ios') await pressButton('Listo');
}
