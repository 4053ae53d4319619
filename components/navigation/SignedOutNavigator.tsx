import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { getStackOptions } from './stackOptions';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack screenOptions={getStackOptions}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
