import { Linter } from 'eslint';

// Extracts Firestore queries from source text, so that a query is found even if no test runs it.
// A query is { collection, scope, filters: [{ field, operator }], orders: [{ field, direction }] }.
// The extraction throws on an expression that it cannot resolve, so no query is skipped silently.

const ADMIN_CONSTRAINT_METHODS = ['where', 'orderBy'];
const ADMIN_SCOPES = { collection: 'COLLECTION', collectionGroup: 'COLLECTION_GROUP' };
/** Each takes `(path, { where, orderBy })`. */
const APP_QUERY_FUNCTIONS = [
  'createQuerySource',
  'listDocuments',
  'subscribeToQuery',
  'useCollection',
];

const getCalleeName = (node) => node.callee?.property?.name ?? node.callee?.name;

function createUnresolvedError(context, node) {
  const location = `${context.filename}:${node.loc.start.line}`;
  const expression = context.sourceCode.getText(node);
  return new Error(`${location}: cannot resolve \`${expression}\` to a constant in this file.`);
}

/** Follows an identifier to the initializer of its `const`. Returns any other node as it is. */
function resolveConstant(context, node) {
  if (node.type !== 'Identifier') return node;
  let scope = context.sourceCode.getScope(node);
  while (scope && !scope.set.has(node.name)) scope = scope.upper;
  const definition = scope?.set.get(node.name).defs[0];
  const isConstant = definition?.parent?.kind === 'const' && definition.node.id === definition.name;
  return isConstant && definition.node.init ? resolveConstant(context, definition.node.init) : node;
}

function resolveToType(context, node, expectedType) {
  const resolvedNode = resolveConstant(context, node);
  if (resolvedNode.type !== expectedType) throw createUnresolvedError(context, node);
  return resolvedNode;
}

const readLiteral = (context, node) => resolveToType(context, node, 'Literal').value;
const readElements = (context, node) => resolveToType(context, node, 'ArrayExpression').elements;

function readProperties(context, node) {
  const objects = resolveToType(context, node, 'ObjectExpression').properties.map((property) =>
    property.type === 'SpreadElement'
      ? readProperties(context, property.argument)
      : { [property.key.name]: property.value },
  );
  return Object.assign({}, ...objects);
}

const readFilter = (context, [field, operator]) => ({
  field: readLiteral(context, field),
  operator: readLiteral(context, operator),
});

/** Reads ``Filter.or(...items.map((item) => Filter.where(`map.${key}`, operator, value)))``. */
function readMapDisjunction(context, orCall) {
  const { argument } = resolveToType(context, orCall.arguments[0], 'SpreadElement');
  const [callback] = resolveToType(context, argument, 'CallExpression').arguments;
  const [field, operator] = resolveToType(context, callback.body, 'CallExpression').arguments;
  const { quasis } = resolveToType(context, field, 'TemplateLiteral');
  return {
    field: quasis.map(({ value }) => value.cooked).join('<key>'),
    operator: readLiteral(context, operator),
  };
}

const readOrder = (context, [field, direction]) => ({
  field: readLiteral(context, field),
  direction: direction ? readLiteral(context, direction) : 'asc',
});

/** Lists the method calls from `collection(...)` to `node`, through constants and local helpers. */
function listChainedCalls(context, node) {
  const call = resolveToType(context, node, 'CallExpression');
  if (call.callee.type === 'Identifier') {
    const helper = resolveToType(context, call.callee, 'ArrowFunctionExpression');
    return listChainedCalls(context, helper.body);
  }
  if (getCalleeName(call) in ADMIN_SCOPES) return [call];
  return [...listChainedCalls(context, call.callee.object), call];
}

function findLastChainedCall(call) {
  const nextCall = call.parent.object === call && call.parent.parent;
  return nextCall?.callee === call.parent ? findLastChainedCall(nextCall) : call;
}

const isDefaultOrder = ([field, direction]) => getCalleeName(field) === 'documentId' && !direction;

/** Returns null for a query that only orders by document id, which needs no index. */
function readAdminQuery(context, lastCall) {
  const [collectionCall, ...calls] = listChainedCalls(context, lastCall);
  const listArguments = (methodName) =>
    calls.filter((call) => getCalleeName(call) === methodName).map((call) => call.arguments);
  const filters = listArguments('where').map((nodes) =>
    getCalleeName(nodes[0]) === 'or'
      ? readMapDisjunction(context, nodes[0])
      : readFilter(context, nodes),
  );
  const orders = listArguments('orderBy')
    .filter((nodes) => !isDefaultOrder(nodes))
    .map((nodes) => readOrder(context, nodes));
  if (filters.length + orders.length === 0) return null;

  const collection = readLiteral(context, collectionCall.arguments[0]);
  return { collection, scope: ADMIN_SCOPES[getCalleeName(collectionCall)], filters, orders };
}

function readAppQuery(context, { arguments: [pathArgument, optionsArgument] }) {
  const pathNode = resolveConstant(context, pathArgument);
  const isProfilePath = getCalleeName(pathNode) === 'getProfilePath';
  const path = readLiteral(context, isProfilePath ? pathNode.arguments[0] : pathNode);
  const { where, orderBy } = readProperties(context, optionsArgument);
  const filterNodes = where ? readElements(context, where) : [];
  return {
    collection: path.split('/').at(-1),
    scope: 'COLLECTION',
    filters: filterNodes.map((node) => readFilter(context, readElements(context, node))),
    orders: orderBy ? [readOrder(context, readElements(context, orderBy))] : [],
  };
}

/** Returns the Admin SDK queries and the database driver queries in `sourceText`. */
export function extractQueries(sourceText, filename = 'source.js') {
  const queriesByNode = new Map();
  const createVisitor = (context) => ({
    CallExpression(call) {
      if (call.callee.object?.name === 'Filter') return;
      const calleeName = getCalleeName(call);
      if (ADMIN_CONSTRAINT_METHODS.includes(calleeName)) {
        const lastCall = findLastChainedCall(call);
        queriesByNode.set(lastCall, readAdminQuery(context, lastCall));
      } else if (APP_QUERY_FUNCTIONS.includes(calleeName) && call.arguments.length > 1) {
        queriesByNode.set(call, readAppQuery(context, call));
      }
    },
  });
  const config = {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { queries: { rules: { extract: { create: createVisitor } } } },
    rules: { 'queries/extract': 'error' },
  };
  const parseError = new Linter().verify(sourceText, config, filename).find(({ fatal }) => fatal);
  if (parseError) throw new Error(`${filename}:${parseError.line}: ${parseError.message}`);
  return [...queriesByNode.values()].filter(Boolean);
}
