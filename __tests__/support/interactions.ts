import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses the button named `name`. When a dialog repeats the name, its button is the last one. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Chooses `value` in the Select labelled `label`, on either platform. */
export async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  const pickers = await screen.findAllByLabelText(label);
  await act(async () => fireEvent(pickers.at(-1)!, 'valueChange', value));
  if (Platform.OS === 'ios') await pressButton('Listo');
}

export async function setSwitch(label: string, isOn: boolean) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent(toggle, 'valueChange', isOn));
}

/** `toBeChecked` does not recognize Android's switch, which keeps its state in the `on` prop. */
export function isSwitchOn(label: string): boolean {
  const { props } = screen.getByLabelText(label);
  return Platform.OS === 'ios' ? props.value : props.on;
}
