import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { categories, colors } from '../../../ui/theme.js';
import { watchCommand } from '../../../watch/services/commandSchemas.js';
import { PROTOCOL_VERSION } from '../../../watch/services/protocol.js';
import { parseDeclarations } from './nativeSource.js';
import { EXAMPLES, readProjectFile } from './projectFiles.js';

const WEAR_APP_DIRECTORY = 'watch/wear/src/main/java/com/cobblehop/wear';
const WEAR_LINK_DIRECTORY = 'watch/modules/wear-link/android/src/main';

const PLATFORMS = {
  Swift: { messagesPath: 'watch/apple/Messages.swift', themePath: 'watch/apple/Theme.swift' },
  Kotlin: {
    messagesPath: `${WEAR_APP_DIRECTORY}/Messages.kt`,
    themePath: `${WEAR_APP_DIRECTORY}/Theme.kt`,
  },
};

const SCALAR_PREDICATES = {
  String: (value) => typeof value === 'string',
  Int: (value) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
  Int64: Number.isSafeInteger,
  Long: Number.isSafeInteger,
};

/** Returns the paths inside `value` that do not match the Swift or Kotlin annotation `type`. */
function listMismatches(declarations, type, value, valuePath = type) {
  const isAbsent = value === null || value === undefined;
  if (type.endsWith('?'))
    return isAbsent ? [] : listMismatches(declarations, type.slice(0, -1), value, valuePath);
  if (isAbsent) return [valuePath];
  if (type in SCALAR_PREDICATES) return SCALAR_PREDICATES[type](value) ? [] : [valuePath];

  const elementType = type.match(/^(?:\[|List<)(\w+)/)?.[1];
  if (elementType)
    return value.flatMap((element) =>
      listMismatches(declarations, elementType, element, valuePath),
    );

  const { enumValues, fields } = declarations[type];
  if (enumValues.length > 0) return enumValues.includes(value) ? [] : [valuePath];
  return Object.keys({ ...fields, ...value }).flatMap((name) =>
    name in fields
      ? listMismatches(declarations, fields[name], value[name], `${valuePath}.${name}`)
      : [`${valuePath}.${name}`],
  );
}

for (const [language, { messagesPath, themePath }] of Object.entries(PLATFORMS)) {
  describe(language, () => {
    const messagesSource = readProjectFile(messagesPath);
    const declarations = parseDeclarations(messagesPath, messagesSource);
    const examplesByType = {
      Command: EXAMPLES.commands,
      Reply: Object.values(EXAMPLES.replies),
      Snapshot: Object.values(EXAMPLES.snapshots),
    };

    for (const [type, examples] of Object.entries(examplesByType)) {
      test(`${type} declares exactly the fields and types of the examples`, () => {
        const mismatches = examples.flatMap((example) =>
          listMismatches(declarations, type, example),
        );

        assert.deepEqual(mismatches, []);
      });
    }

    test('the field check reports a wrong type, a missing field and an undeclared field', () => {
      const snapshot = { version: '1', state: 'idle', battery: 80 };

      assert.deepEqual(listMismatches(declarations, 'Snapshot', snapshot), [
        'Snapshot.version',
        'Snapshot.sentAt',
        'Snapshot.battery',
      ]);
    });

    test('the command types equal the phone’s', () => {
      assert.deepEqual(declarations.CommandType.enumValues, watchCommand.shape.type.options);
    });

    test('the protocol version equals the phone’s', () => {
      assert.equal(messagesSource.match(/protocol_?version = (\d+)/i)[1], String(PROTOCOL_VERSION));
    });

    /** Returns `[name, '#RRGGBB']` for each theme line that matches `namePattern` and has a colour. */
    function listColors(namePattern) {
      const linePattern = new RegExp(`${namePattern.source}.*0x(?:FF)?(\\w{6})\\b`, 'g');
      const matches = [...readProjectFile(themePath).matchAll(linePattern)];
      return matches.map(([, name, hex]) => [name, `#${hex}`]);
    }

    test('each named colour equals the phone theme’s', () => {
      const entries = listColors(/(\w+) = Color/);

      assert.notEqual(entries.length, 0);
      assert.deepEqual(
        entries,
        entries.map(([name]) => [name, colors[name]]),
      );
    });

    test('the category colours equal the phone theme’s', () => {
      const expectedEntries = Object.entries(categories).map(([name, { color }]) => [name, color]);

      assert.deepEqual(listColors(/"(\w+)"/), expectedEntries);
    });
  });
}

const PHONE_FILES_BY_CONSTANT = {
  COMMAND_PATH: 'AndroidManifest.xml',
  SNAPSHOT_PATH: 'java/com/cobblehop/wearlink/WearLinkModule.kt',
  PHONE_CAPABILITY: 'res/values/wear.xml',
};
for (const [constantName, fileName] of Object.entries(PHONE_FILES_BY_CONSTANT)) {
  test(`the Android phone module declares the Wear OS app’s ${constantName}`, () => {
    const watchSource = readProjectFile(`${WEAR_APP_DIRECTORY}/PhoneLink.kt`);
    const [, value] = watchSource.match(`${constantName} = "(.+)"`);

    assert.match(
      readProjectFile(`${WEAR_LINK_DIRECTORY}/${fileName}`),
      new RegExp(`[">]${value}["<]`),
    );
  });
}
