import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../../drivers/files.js';
import { getNativeModule } from './support/nativeModules.js';

// Read before Jest clears the calls that the driver made at module load.
const excludedUris = getNativeModule('CobblehopSystem').excludeFromBackup.mock.calls.flat();

afterEach(() => files.deletePath('v1'));

test('writeText creates the parent directories', async () => {
  await files.writeText('v1/places/tiles/a.json', 'Münchner Straße');

  expect(await files.readText('v1/places/tiles/a.json')).toBe('Münchner Straße');
});

test('the last of several concurrent writes wins', async () => {
  await Promise.all(['1', '2', '3'].map((text) => files.writeText('v1/index', text)));

  expect(await files.readText('v1/index')).toBe('3');
});

test('a write that fails partway rejects and keeps the previous content', async () => {
  await files.writeText('v1/index', 'previous');
  const originalWrite = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(text) {
    originalWrite.call(this, text.slice(0, 2));
    throw new Error('ENOSPC');
  });

  await expect(files.writeText('v1/index', 'next')).rejects.toThrow('ENOSPC');
  expect(await files.readText('v1/index')).toBe('previous');
});

test('readText returns null for a missing file', async () => {
  expect(await files.readText('v1/missing')).toBeNull();
});

test('listDirectory returns file names and no subdirectories', async () => {
  await files.writeText('v1/tiles/munich_0-1', '');
  await files.writeText('v1/tiles/nested/other', '');

  expect(await files.listDirectory('v1/tiles')).toEqual(['munich_0-1']);
});

test('listDirectory returns an empty array for a missing directory', async () => {
  expect(await files.listDirectory('v1/missing')).toEqual([]);
});

test.each(['v1/account/photo', 'v1/account'])(
  'deletePath(%s) deletes only that path',
  async (path) => {
    await files.writeText('v1/account/photo', 'deleted');
    await files.writeText('v1/index', 'kept');

    await files.deletePath(path);

    expect(await files.readText('v1/account/photo')).toBeNull();
    expect(await files.readText('v1/index')).toBe('kept');
  },
);

test('deletePath accepts a missing path', async () => {
  await expect(files.deletePath('v1/missing')).resolves.toBeUndefined();
});

test('listFilesRecursively returns the relative path of every file', async () => {
  await files.writeText('v1/account/cache', '');
  await files.writeText('v1/account/photos/full/a', '');

  expect((await files.listFilesRecursively('v1/account')).sort()).toEqual([
    'cache',
    'photos/full/a',
  ]);
});

test('on iOS, the documents directory is excluded from backups', () => {
  expect(excludedUris).toEqual(Platform.select({ ios: [Paths.document.uri], android: [] }));
});
