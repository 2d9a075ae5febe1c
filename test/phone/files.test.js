import { File } from 'expo-file-system';

import { files } from '../../drivers/files.js';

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
