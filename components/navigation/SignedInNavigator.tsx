import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';

import { getStackOptions } from './stackOptions';

export function SignedInNavigator(): ReactElement {
  return (
    <>
      <Stack screenOptions={getStackOptions} />
      <ReminderScheduler />
    </>
  );
}
