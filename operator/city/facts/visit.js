import { oneLine } from '../../textFile.js';

const FEE_CODES = ['yes', 'no', 'donation'];
const WHEELCHAIR_CODES = ['yes', 'limited', 'no'];

/** Returns those of `{ openingHours, fee, charge, wheelchair }` that `tags` state. */
export function readVisitDetails(tags) {
  const feeText = oneLine(tags.fee ?? '');
  // Mappers also write the price into `fee`. A number without a currency is not shown.
  const price = oneLine(tags.charge ?? '') || (/\d/.test(feeText) ? feeText : '');
  const wheelchair = tags.wheelchair === 'designated' ? 'yes' : tags.wheelchair;
  const details = {
    openingHours: oneLine(tags.opening_hours ?? ''),
    fee: FEE_CODES.includes(feeText) ? feeText : price && 'yes',
    charge: !/^[\d.,]+$/.test(price) && price.replace(/^yes \((.*)\)$/, '$1'),
    wheelchair: WHEELCHAIR_CODES.includes(wheelchair) && wheelchair,
  };
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value));
}
