import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { listSyntaxErrors } from './nativeSource.js';
import { readProjectFile, ROOT_DIRECTORY } from './projectFiles.js';

const sourcePaths = ['watch', 'modules'].flatMap((directory) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((filePath) => !filePath.split(path.sep).includes('build'))
    .map((filePath) => path.join(directory, filePath)),
);

for (const extension of ['.swift', '.kt', '.kts']) {
  test(`every ${extension} file parses`, () => {
    const filePaths = sourcePaths.filter((filePath) => filePath.endsWith(extension));
    const errors = filePaths.flatMap((filePath) =>
      listSyntaxErrors(filePath, readProjectFile(filePath)),
    );

    assert.notEqual(filePaths.length, 0);
    assert.deepEqual(errors, []);
  });
}

const INVALID_SOURCES = {
  'missingToken.swift': 'func run() { start(1 }',
  'unexpectedToken.swift': 'let = = 1',
  'missingToken.kt': 'fun run() { start(1 }',
  'unexpectedToken.kt': 'val = = 1',
};
for (const [fileName, source] of Object.entries(INVALID_SOURCES)) {
  test(`the syntax check rejects ${fileName}`, () => {
    assert.notDeepEqual(listSyntaxErrors(fileName, source), []);
  });
}
