// Firestore's index requirements, which the emulator does not enforce. `query` is a result of
// extractQueries. See https://firebase.google.com/docs/firestore/query-data/index-overview.

const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];
const EQUALITY_OPERATORS = ['==', 'in', ...ARRAY_OPERATORS];
const MODES_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

const isEqualityFilter = ({ operator }) => EQUALITY_OPERATORS.includes(operator);
const getIndexMode = ({ order, arrayConfig }) => order ?? arrayConfig;
const formatFields = (fields) => fields.map(({ field, mode }) => `${field} ${mode}`);

const listEqualityFields = ({ filters }) =>
  filters.filter(isEqualityFilter).map(({ field, operator }) => ({
    field,
    mode: ARRAY_OPERATORS.includes(operator) ? 'CONTAINS' : 'ASCENDING',
  }));

/** The explicit orders, then the implicit ascending order on each other inequality field. */
function listSortFields({ filters, orders }) {
  const implicitFields = filters
    .filter((filter) => !isEqualityFilter(filter))
    .map(({ field }) => field)
    .filter((field) => !orders.some((order) => order.field === field));
  return [
    ...orders.map(({ field, direction }) => ({ field, mode: MODES_BY_DIRECTION[direction] })),
    ...[...new Set(implicitFields)].sort().map((field) => ({ field, mode: 'ASCENDING' })),
  ];
}

/** Equality filters alone are served by merging single-field indexes. */
function needsCompositeIndex(query) {
  const sortFieldCount = listSortFields(query).length;
  return sortFieldCount > 0 && sortFieldCount + listEqualityFields(query).length > 1;
}

/** Whether the composite `index` has the equality fields in any order, then the sort fields. */
export function canServeQuery(index, query) {
  if (index.collectionGroup !== query.collection || index.queryScope !== query.scope) return false;
  const indexFields = formatFields(
    index.fields.map((entry) => ({ field: entry.fieldPath, mode: getIndexMode(entry) })),
  );
  const equalityFields = formatFields(listEqualityFields(query));
  const prefix = indexFields.slice(0, equalityFields.length);
  const suffix = indexFields.slice(equalityFields.length);
  return (
    prefix.sort().join() === equalityFields.sort().join() &&
    suffix.join() === formatFields(listSortFields(query)).join()
  );
}

/** A subfield inherits the override of its map, and a field inherits the collection's '*'. */
function findFieldOverride(fieldOverrides, collection, field) {
  const override = fieldOverrides.find(
    ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === field,
  );
  if (override || field === '*') return override;
  const parentField = field.split('.').slice(0, -1).join('.') || '*';
  return findFieldOverride(fieldOverrides, collection, parentField);
}

function hasSingleFieldIndex(fieldOverrides, query, { field, mode }) {
  const override = findFieldOverride(fieldOverrides, query.collection, field);
  if (!override) return query.scope === 'COLLECTION';
  return override.indexes.some(
    (index) => (index.queryScope ?? 'COLLECTION') === query.scope && getIndexMode(index) === mode,
  );
}

/** Lists the indexes that `query` needs and that the content of firestore.indexes.json lacks. */
export function listMissingIndexes(query, { indexes, fieldOverrides }) {
  const fields = [...listEqualityFields(query), ...listSortFields(query)];
  if (indexes.some((index) => canServeQuery(index, query))) return [];
  if (needsCompositeIndex(query)) return [formatFields(fields).join(', ')];
  return formatFields(fields.filter((field) => !hasSingleFieldIndex(fieldOverrides, query, field)));
}
