import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { Column, IdIndex } from '../../../operator/city/osm/columns.js';

// Real node ids exceed 32 bits.
const nodeId = fc.nat(60).map((offset) => 2 ** 33 + offset);
const sortAscending = (ids) => ids.toSorted((a, b) => a - b);
const ID_LISTS = {
  'ascending ids': fc.uniqueArray(nodeId, { maxLength: 40 }).map(sortAscending),
  'ascending ids with repeats': fc.array(nodeId, { maxLength: 40 }).map(sortAscending),
  'unsorted ids': fc.array(nodeId, { maxLength: 40 }),
};

function createTransferredIndex(ids) {
  const index = new IdIndex();
  for (const id of ids) index.push(id);
  const message = index.toMessage();
  return IdIndex.fromMessage(structuredClone(message, { transfer: [message.buffer] }));
}

for (const [title, idList] of Object.entries(ID_LISTS)) {
  test(`a transferred index of ${title} finds the first row of any id`, () => {
    fc.assert(
      fc.property(idList, fc.array(nodeId), (ids, otherIds) => {
        const index = createTransferredIndex(ids);
        for (const id of [...otherIds, ...ids]) assert.equal(index.findRow(id), ids.indexOf(id));
      }),
      { seed: 24 },
    );
  });
}

test('a column of several chunks converts to one array', () => {
  const expected = Int32Array.from({ length: 150_000 }, (_, row) => row * 3);
  const column = new Column(Int32Array);
  for (const value of expected) column.push(value);
  assert.deepEqual(column.toArray(), expected);
});
