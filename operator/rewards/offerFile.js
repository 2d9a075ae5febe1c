import { z } from 'zod';

import { getNameKey } from '../../functions/game/text.js';
import { MAX_TERMS_LENGTH } from '../../functions/game/vouchers.js';
import { validateCsv } from '../csv.js';
import { InputError } from '../InputError.js';
import { createIntegerSchema, createTextSchema, dateSchema, partnerNameSchema } from './fields.js';

// The import is one transaction, so the number of rows is limited.
const MAX_OFFER_COUNT = 1000;

const offerRowSchema = z.object({
  partner: partnerNameSchema,
  title: createTextSchema(100),
  cost: createIntegerSchema(1, 100_000),
  stock: createIntegerSchema(0, 100_000),
  terms: createTextSchema(MAX_TERMS_LENGTH)
    .refine(
      (terms) => /\D/.test(terms),
      'is only a number. Remove any comma from the cost and stock',
    )
    .default(''),
  limitPerExplorer: createIntegerSchema(1, 1000).default(null),
  dailyCap: createIntegerSchema(1, 100_000).optional(),
  endsOn: dateSchema.optional(),
});

const COLUMN_ALIASES = {
  'partner name': 'partner',
  offer: 'title',
  points: 'cost',
  quantity: 'stock',
  conditions: 'terms',
  limit: 'limitPerExplorer',
  'per explorer': 'limitPerExplorer',
  'per explorer limit': 'limitPerExplorer',
  'max per explorer': 'limitPerExplorer',
  'daily limit': 'dailyCap',
  'per day': 'dailyCap',
  ends: 'endsOn',
  'end date': 'endsOn',
  until: 'endsOn',
};

export const createRowError = (path, row, cause) => ({
  row,
  message: `${path}, row ${row}: ${cause}`,
});

function findDuplicateRows(path, rows) {
  const firstRowByKey = new Map();
  const rowErrors = [];
  for (const { row, values } of rows) {
    const key = [values.partner, values.title].map(getNameKey).join();
    const firstRow = firstRowByKey.get(key);
    if (firstRow) {
      rowErrors.push(createRowError(path, row, `row ${firstRow} has the same partner and title.`));
    } else {
      firstRowByKey.set(key, row);
    }
  }
  return rowErrors;
}

/** Returns the result of `validateCsv`, with `path`. */
export async function readOfferFile(path, encoding) {
  const options = { aliases: COLUMN_ALIASES, encoding, maxRowCount: MAX_OFFER_COUNT };
  const table = await validateCsv(path, offerRowSchema, options);
  const { rows, rowErrors } = table;
  if (rows.length + rowErrors.length === 0) {
    throw new InputError(`${path} has no offers below its header row.`);
  }
  return { ...table, path, rowErrors: [...rowErrors, ...findDuplicateRows(path, rows)] };
}

/** Throws one InputError that lists every error in row order. */
export function assertNoRowErrors(rowErrors) {
  if (rowErrors.length === 0) return;
  const messages = rowErrors.toSorted((a, b) => a.row - b.row).map(({ message }) => message);
  throw new InputError([...messages, 'No offers were imported.'].join('\n'));
}
