import { useStore } from 'zustand';

import { monthOf } from '../../functions/game/calendar.js';
import { EMPTY_DAY } from '../../functions/game/streak.js';
import { listRecordedMonths } from '../history/index.js';
import { useAccount, useProfile } from './context.js';
import { useDocument } from './serverData.js';

function useMonth(month) {
  const { getProfilePath } = useAccount();
  const hasDocument = listRecordedMonths(useProfile()).includes(month);
  const query = useDocument(getProfilePath(`months/${month}`), { enabled: hasDocument });
  return hasDocument ? query : { ...query, data: null };
}

/**
 * A query for the `{ date, ...totals }` of ascending `dates`, which span at most two months. A day
 * that includes a waiting activity has `isProvisional`.
 */
export function useDayTotals(dates) {
  const waitingDays = useStore(useAccount().days.store, (state) => state.waitingDays);
  const firstMonth = useMonth(monthOf(dates[0]));
  const lastMonth = useMonth(monthOf(dates.at(-1)));
  const pendingQuery = [firstMonth, lastMonth].find(({ data }) => data === undefined);
  // The first upload of a month adds its document, which arrives after the profile.
  if (pendingQuery && !dates.every((date) => date in waitingDays)) return pendingQuery;

  const totalsByDate = { ...firstMonth.data?.days, ...lastMonth.data?.days, ...waitingDays };
  return { data: dates.map((date) => ({ date, ...EMPTY_DAY, ...totalsByDate[date] })) };
}
