import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';

import { useMonthlyTotals } from '../../api/finance.js';
import { addMonthsToMonth, listMonths, withDefaultAmounts } from '../../domain/finance.js';

const CHART_MONTH_COUNT = 6;

/** The chart shows six months at a time, counted back from `currentMonth`. */
function listChartMonths(currentMonth, selectedMonth) {
  let months = listMonths(currentMonth, CHART_MONTH_COUNT);
  while (selectedMonth < months[0]) {
    months = listMonths(addMonthsToMonth(months[0], -1), CHART_MONTH_COUNT);
  }
  return months;
}

function listSubjects(totals) {
  return Object.entries(totals?.subjects ?? {})
    .map(([id, subject]) => withDefaultAmounts({ id, ...subject }))
    .sort((a, b) => b.netCents - a.netCents);
}

/** The selected month, its totals and subjects (courses and rooms), and the months of the chart. */
export function useRevenue() {
  const [currentMonth] = useState(() => format(new Date(), 'yyyy-MM'));
  const [month, selectMonth] = useState(currentMonth);
  const chartMonths = listChartMonths(currentMonth, month);
  const query = useMonthlyTotals(chartMonths);
  const findTotals = (totalsMonth) => query.data?.find((totals) => totals.month === totalsMonth);
  const totals = findTotals(month);
  const subjects = useMemo(() => listSubjects(totals), [totals]);
  const bars = chartMonths.map((barMonth) => ({
    month: barMonth,
    netCents: findTotals(barMonth)?.netCents ?? 0,
  }));
  return { query, month, currentMonth, selectMonth, totals, subjects, bars };
}
