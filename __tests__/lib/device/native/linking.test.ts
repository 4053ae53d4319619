import { Linking } from 'react-native';

import { linking } from '@/lib/device/native/linking';

it('reports that an app opened the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  expect(await linking.openUrl('tel:5555500142')).toBe(true);
});

it('reports that no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  expect(await linking.openUrl('mailto:ana@example.com')).toBe(false);
});
