import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { getStackOptions } from './stackOptions';

export function SignedInNavigator(): ReactElement {
  return <Stack screenOptions={getStackOptions} />;
}
