import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import { sharing } from '@/lib/device/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a URL inside the message text, which Android delivers', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const message = 'Sube tus documentos: https://zaguan.test/portal/abc';

  await sharing.shareText(message);

  expect(share).toHaveBeenCalledWith({ message });
});

it('shares a file with its MIME type', async () => {
  const file = buildLocalFile();

  await sharing.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
