import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { logErrorAs } from '../services/diagnostics/log.js';
import { systemModule } from './systemModule.js';

const TEMPORARY_FILE_NAME = 'pending-write.tmp';

// Operations run one at a time: they share one temporary file, and `move` deletes its destination
// before it renames, which would fail a concurrent read.
const runExclusive = pLimit(1);

// The files hold routes. The cache directory is not backed up either, but iOS may empty it.
if (Platform.OS === 'ios')
  systemModule.excludeFromBackup(Paths.document.uri).catch(logErrorAs('backup-exclusion-failed'));

function readText(path) {
  const file = new File(Paths.document, path);
  return file.exists ? file.text() : null;
}

// `write` is not atomic, so a crash or a full disk would leave a truncated file at `path`.
async function writeText(path, text) {
  const temporaryFile = new File(Paths.cache, TEMPORARY_FILE_NAME);
  const file = new File(Paths.document, path);
  temporaryFile.write(text);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(file, { overwrite: true });
}

function listDirectory(path) {
  const directory = new Directory(Paths.document, path);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => file.name);
}

function listFilesIn(directory) {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File
        ? entry.name
        : listFilesIn(entry).map((name) => `${entry.name}/${name}`),
    );
}

function deletePath(path) {
  const directory = new Directory(Paths.document, path);
  const entry = directory.exists ? directory : new File(Paths.document, path);
  if (entry.exists) entry.delete();
}

export const files = {
  readText: (path) => runExclusive(readText, path),
  writeText: (path, text) => runExclusive(writeText, path, text),
  listDirectory: (path) => runExclusive(listDirectory, path),
  listFilesRecursively: (path) => runExclusive(listFilesIn, new Directory(Paths.document, path)),
  deletePath: (path) => runExclusive(deletePath, path),
};
