import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { phoneSharing } from '../../src/services/sharing/phoneSharing';

// expo-file-system runs on the in-memory disk that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures a PNG in the way that works for a tall view on iOS', async () => {
  const view = { current: {} };
  captureRef.mockResolvedValue('/tmp/shot.png');
  await phoneSharing.shareAsImage(view);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', useRenderInContext: true });
});

test.each(['/tmp/shot.png', 'file:///tmp/shot.png'])(
  'shares the capture %s as a file URL',
  async (path) => {
    captureRef.mockResolvedValue(path);
    await phoneSharing.shareAsImage({ current: {} });
    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///tmp/shot.png',
      expect.objectContaining({ mimeType: 'image/png' }),
    );
  },
);

test('a second backup on one day replaces the first', async () => {
  await phoneSharing.shareJsonFile('backup.json', '{"first": true}');
  await phoneSharing.shareJsonFile('backup.json', '{}');
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('{}');
});

test("gives a picked file's size before reading it", async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('רכב');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

  const picked = await phoneSharing.pickFile();
  expect(picked.sizeBytes).toBe(6);
  expect(await picked.readText()).toBe('רכב');
});

test('gives nothing when no file is picked', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneSharing.pickFile()).toBeNull();
});
