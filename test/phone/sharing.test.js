import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { sharing } from '../../drivers/sharing.js';
import { getNativeModule } from './support/nativeModules.js';

async function shareGpxFile(fileName) {
  await sharing.shareFile({ fileName, mimeType: 'application/gpx+xml', text: '<gpx/>' });
  const [uri, options] = getNativeModule('ExpoSharing').shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

test('copyText writes to the clipboard', async () => {
  await sharing.copyText('ABCD-1234');

  expect(getNativeModule('ExpoClipboard').setStringAsync).toHaveBeenCalledWith('ABCD-1234', {});
});

test('shareText opens the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValueOnce({});

  await sharing.shareText('ABCD-1234');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'ABCD-1234' });
});

test('shareFile shares a file with the given name, type and content', async () => {
  const { file, options } = await shareGpxFile('walk.gpx');

  expect(file.name).toBe('walk.gpx');
  expect(options).toEqual({ mimeType: 'application/gpx+xml' });
  expect(await file.text()).toBe('<gpx/>');
});

test('shareFile deletes the previous export', async () => {
  const { file } = await shareGpxFile('first.gpx');
  await shareGpxFile('second.gpx');

  expect(file.exists).toBe(false);
});
