function describeDates({ startDate, endDate }, { t, format }) {
  if (!endDate) return t('chips.fromDate', { date: format.formatShortDayMonth(startDate) });
  if (!startDate) return t('chips.untilDate', { date: format.formatShortDayMonth(endDate) });
  if (startDate === endDate) return format.formatShortDate(startDate);
  return format.formatDateRange(startDate, endDate);
}

function describePrices({ minPriceCents, maxPriceCents }, { t }) {
  if (maxPriceCents === 0) return t('common:free');
  if (maxPriceCents === null) return t('chips.fromPrice', { minPriceCents });
  if (minPriceCents === null) return t('chips.upToPrice', { maxPriceCents });
  return t('chips.priceRange', { minPriceCents, maxPriceCents });
}

/** Returns `[{ id, label, changes }]` for the filter sheet's filters; `changes` removes the filter. */
export function listFilterChips(filters, localization) {
  const chips = [];
  if (filters.startDate || filters.endDate) {
    const label = describeDates(filters, localization);
    chips.push({ id: 'dates', label, changes: { startDate: null, endDate: null } });
  }
  if (filters.minPriceCents !== null || filters.maxPriceCents !== null) {
    const label = describePrices(filters, localization);
    chips.push({ id: 'prices', label, changes: { minPriceCents: null, maxPriceCents: null } });
  }
  return chips;
}
