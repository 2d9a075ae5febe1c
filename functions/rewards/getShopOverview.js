import { addDays, monthOf } from '../game/calendar.js';
import { groupBy } from '../game/groupBy.js';
import { shopOverviewInput } from '../game/inputs/rewards.js';
import { getVoucherState } from '../game/vouchers.js';
import { getStartOfDateMs, localDate } from '../profiles/localDate.js';
import { listOffers, listVouchersSince } from './queries.js';
import { renewShift, saveShift, summarizeOffer, summarizeShift } from './shifts.js';
import { countVouchers } from './voucherTotals.js';

/** This month and the previous one in `timeZone`. */
function listPeriods(now, timeZone) {
  const month = monthOf(localDate(now, timeZone));
  const previousMonth = monthOf(addDays(`${month}-01`, -1));
  const startMs = getStartOfDateMs(`${month}-01`, timeZone);
  return [
    { month, startMs, endMs: Infinity },
    {
      month: previousMonth,
      startMs: getStartOfDateMs(`${previousMonth}-01`, timeZone),
      endMs: startMs,
    },
  ];
}

const mapByTitle = (vouchers, summarizeGroup) =>
  [...groupBy(vouchers, ({ title }) => title)].map(([title, group]) => ({
    title,
    ...summarizeGroup(group),
  }));

const summarizeMonth = (vouchers, period) => ({
  month: period.month,
  ...countVouchers(vouchers, period),
  offers: mapByTitle(vouchers, (group) => countVouchers(group, period))
    .filter(({ issuedCount, usedCount }) => issuedCount + usedCount > 0)
    .sort((a, b) => b.usedCount - a.usedCount || b.issuedCount - a.issuedCount),
});

/** The offers and voucher totals of the shift's shop. It has no code and no customer data. */
export const getShopOverview = {
  open: true,
  input: shopOverviewInput,
  async run(call) {
    const { db, now } = call;
    const { shift, partner } = await db.runTransaction(async (transaction) => {
      const renewed = await renewShift(call, transaction);
      saveShift(call, transaction, renewed.shift);
      return renewed;
    });
    const periods = listPeriods(now, partner.timeZone);
    const [offers, vouchers] = await Promise.all([
      listOffers(db, partner.id),
      listVouchersSince(db, partner.id, periods.at(-1).startMs),
    ]);
    const outstanding = vouchers.filter((voucher) => getVoucherState(voucher, now) === 'issued');
    return {
      shift: summarizeShift(shift, partner),
      offers: offers.map((offer) => summarizeOffer(offer, now)),
      months: periods.map((period) => summarizeMonth(vouchers, period)),
      outstanding: mapByTitle(outstanding, (group) => ({ count: group.length })),
    };
  },
};
