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

test('shareFile shares `bytes` unchanged', async () => {
  const bytes = Uint8Array.of(0x89, 0x50, 0, 0xff);

  await sharing.shareFile({ fileName: 'a.png', mimeType: 'image/png', bytes });

  const [uri] = getNativeModule('ExpoSharing').shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([...bytes]);
});

test('shareFile deletes the previous export', async () => {
  const { file } = await shareGpxFile('first.gpx');
  await shareGpxFile('second.gpx');

  expect(file.exists).toBe(false);
});

test('shareStreamedFile shares the appended chunks in order', async () => {
  async function writeContent(appendText) {
    appendText('[1,');
    appendText('2]');
  }

  await sharing.shareStreamedFile({
    fileName: 'a.json',
    mimeType: 'application/json',
    writeContent,
  });

  const [uri] = getNativeModule('ExpoSharing').shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('[1,2]');
});

test('deleteSharedFiles deletes the last export', async () => {
  const { file } = await shareGpxFile('walk.gpx');

  await sharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
