import { screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ActionSheet } from '@/components/ui/ActionSheet';

function renderSheet({ closesOnRequest = true } = {}) {
  const onPress = jest.fn();
  function SampleSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionSheet
        title="Archivo"
        actions={[{ label: 'Tomar foto', icon: 'camera', onPress }]}
        isVisible={isVisible}
        onClose={() => setIsVisible(!closesOnRequest)}
      />
    );
  }
  renderScreen(<SampleSheet />);
  return onPress;
}

it('runs the chosen action once the sheet is gone', async () => {
  const onPress = renderSheet();
  await pressButton('Tomar foto');
  expect(screen.queryByText('Archivo')).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('holds the chosen action while the sheet is still on screen', async () => {
  const onPress = renderSheet({ closesOnRequest: false });
  await pressButton('Tomar foto');
  expect(onPress).not.toHaveBeenCalled();
});

it('runs no action when the sheet is closed', async () => {
  const onPress = renderSheet();
  await pressButton('Cerrar');
  expect(onPress).not.toHaveBeenCalled();
});
