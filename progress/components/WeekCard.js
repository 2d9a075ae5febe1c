import { useState } from 'react';

import { addDays, mondayOf } from '../../functions/game/calendar.js';
import { formatIsoDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useProfile } from '../../services/hooks/context.js';
import { useDayTotals } from '../../services/hooks/useDayTotals.js';
import { Card } from '../../ui/Card.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { formatWeek, listWeekDates } from '../dates.js';
import { getWeekMetrics } from '../weekMetrics.js';
import { PeriodPager } from './PeriodPager.js';
import { WeekChart } from './WeekChart.js';

export function WeekCard({ today }) {
  const { createdAt } = useProfile();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [metricName, setMetricName] = useState('distance');
  const monday = addDays(mondayOf(today), -7 * weeksAgo);
  const query = useDayTotals(listWeekDates(monday));
  const metrics = getWeekMetrics();

  return (
    <Card>
      <PeriodPager
        title={formatWeek(monday, today)}
        periodName="week"
        hasPrevious={monday > formatIsoDate(createdAt)}
        hasNext={weeksAgo > 0}
        onPrevious={() => setWeeksAgo(weeksAgo + 1)}
        onNext={() => setWeeksAgo(weeksAgo - 1)}
      />
      <SegmentedControl
        label={t('Weekly figure')}
        options={Object.entries(metrics).map(([value, { title }]) => ({ value, title }))}
        value={metricName}
        onChange={setMetricName}
      />
      <QueryBoundary query={query} offlineText={t('This week will load when you’re back online.')}>
        {(days) => <WeekChart days={days} metric={metrics[metricName]} today={today} />}
      </QueryBoundary>
    </Card>
  );
}
