import { Platform } from 'react-native';

import { getStackOptions } from '@/components/navigation/stackOptions';

it("presents a route under sheets/ as the platform's sheet", () => {
  const { presentation } = getStackOptions({ route: { name: 'sheets/bank-form' } });
  expect(presentation).toBe(Platform.OS === 'ios' ? 'formSheet' : 'modal');
});

it('pushes any other route', () => {
  expect(getStackOptions({ route: { name: 'settings/banks' } }).presentation).toBeUndefined();
});
