import { writeFile } from 'node:fs/promises';

import { spacedCode } from '../../functions/game/codes.js';
import { getVoucherState } from '../../functions/game/vouchers.js';
import { listCities } from '../../functions/platform/listCities.js';
import { csvText } from '../csv.js';
import { InputError } from '../InputError.js';

const COLUMNS = ['offer', 'cost', 'state', 'code', 'issuedAt', 'usedAt', 'expiresAt', 'timeZone'];

/** Returns one CSV row for each voucher of `partner`, oldest first, with no explorer data. */
export async function createRedemptionsCsv(db, partner, now) {
  const { timeZone } = (await listCities(db)).find(({ id }) => id === partner.cityId);
  // The sv-SE format is 'YYYY-MM-DD HH:mm', which spreadsheets parse in every locale.
  const dateFormat = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  });

  function createRow(voucher) {
    const isUsed = voucher.state === 'used';
    return {
      offer: voucher.title,
      cost: voucher.cost,
      state: getVoucherState(voucher, now),
      // An unused code could be spent by anyone who reads the file. The space keeps a spreadsheet
      // from parsing a code as a number.
      code: isUsed ? spacedCode(voucher.code) : '',
      issuedAt: dateFormat.format(voucher.issuedAt),
      usedAt: isUsed ? dateFormat.format(voucher.usedAt) : '',
      expiresAt: dateFormat.format(voucher.expiresAt),
      timeZone,
    };
  }

  const { docs } = await db.collection('vouchers').where('partnerId', '==', partner.id).get();
  const vouchers = docs.map((document) => document.data()).sort((a, b) => a.issuedAt - b.issuedAt);
  return csvText(COLUMNS, vouchers.map(createRow));
}

export async function writeNewFile(path, text) {
  try {
    await writeFile(path, text, { flag: 'wx' });
  } catch ({ code }) {
    const cause = code === 'EEXIST' ? 'already exists' : `cannot be written (${code})`;
    throw new InputError(`--out ${path} ${cause}. Name another file.`);
  }
}
