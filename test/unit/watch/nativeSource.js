import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The syntax node kind of a message field in each grammar. */
const FIELD_KINDS = { swift: 'property_declaration', kotlin: 'class_parameter' };

const getLanguage = (filePath) => (path.extname(filePath) === '.swift' ? 'swift' : 'kotlin');
const findNodes = (node, kind) => node.findAll({ rule: { kind } });
const listDescendants = (node) => [node, ...node.children().flatMap(listDescendants)];

/** Returns `file:line` for each unexpected token and for each token that the parser had to insert. */
export function listSyntaxErrors(filePath, source) {
  return listDescendants(parse(getLanguage(filePath), source).root())
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => `${filePath}:${node.range().start.line + 1}`);
}

/** Maps each declared type's name to its `enumValues` and its `fields` (name to type annotation). */
export function parseDeclarations(filePath, source) {
  const language = getLanguage(filePath);
  const declarations = {};
  for (const node of findNodes(parse(language, source).root(), 'class_declaration')) {
    const typeName = node
      .children()
      .find((child) => child.kind() === 'type_identifier')
      .text();
    const enumValues = findNodes(node, 'enum_entry').map(
      (entry) => entry.text().match(/"(.+)"/)[1],
    );
    const fieldEntries = findNodes(node, FIELD_KINDS[language]).map((field) =>
      field
        .text()
        .match(/(\w+): ([^=]*[^= ])/)
        .slice(1),
    );
    declarations[typeName] = { enumValues, fields: Object.fromEntries(fieldEntries) };
  }
  return declarations;
}
