import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from './expoCli.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
// Prebuild writes to package.json and watch/apple, so those are copied instead of linked.
const COPIED_PATHS = ['app.config.js', 'package.json', 'watch'];
const LINKED_PATHS = ['assets', 'drivers', 'i18n', 'node_modules', 'plugins', 'ui'];

/**
 * Generates both native projects in a temporary directory, which needs no platform SDK. Returns
 * `pathsByName` with each path replaced by the text of that generated file.
 */
export async function readPrebuildFiles(settings, pathsByName) {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'cobblehop-prebuild-'));
  const resolvePath = (name) => path.join(projectDirectory, name);
  try {
    for (const name of COPIED_PATHS)
      await cp(path.join(ROOT_DIRECTORY, name), resolvePath(name), { recursive: true });
    for (const name of LINKED_PATHS)
      await symlink(path.join(ROOT_DIRECTORY, name), resolvePath(name));
    await runExpoCli(['prebuild', projectDirectory, '--no-install'], settings);
    const textsByName = {};
    for (const [name, filePath] of Object.entries(pathsByName))
      textsByName[name] = await readFile(resolvePath(filePath), 'utf8');
    return textsByName;
  } finally {
    await rm(projectDirectory, { recursive: true, force: true });
  }
}
