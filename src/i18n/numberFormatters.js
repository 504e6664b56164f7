const MINUS_SIGN = '\u2212';

export function createNumberFormatters(locale, units) {
  const createNumberFormat = (minimumFractionDigits, maximumFractionDigits, options) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits, ...options });
  const euroOptions = { style: 'currency', currency: 'EUR' };
  const euroFormat = createNumberFormat(2, 2, euroOptions);
  const wholeEuroFormat = createNumberFormat(0, 0, euroOptions);
  const amountInputFormat = createNumberFormat(2, 2, { useGrouping: false });
  const decimalFormat = createNumberFormat(0, 1);
  const ratingFormat = createNumberFormat(1, 1);

  function formatCents(numberFormat, cents) {
    return `${cents < 0 ? MINUS_SIGN : ''}${numberFormat.format(Math.abs(cents) / 100)}`;
  }

  return {
    /** €45.00 */
    formatMoney: (cents) => formatCents(euroFormat, cents),
    /** €45, or €45.50 */
    formatPrice: (cents) => formatCents(cents % 100 === 0 ? wholeEuroFormat : euroFormat, cents),
    /** 45.00, the initial text of an amount field */
    formatMoneyInput: (cents) => amountInputFormat.format(cents / 100),
    formatNumber: (value) => decimalFormat.format(value),
    /** 4.0 */
    formatRating: (average) => ratingFormat.format(average),
    /** 0.8 km, or 12 km */
    formatDistance(distanceKm) {
      const roundedKm = distanceKm < 10 ? Math.max(distanceKm, 0.1) : Math.round(distanceKm);
      return `${decimalFormat.format(roundedKm)} km`;
    },
    /** 2 h 30 min */
    formatDuration(durationMinutes) {
      const hours = Math.floor(Math.round(durationMinutes) / 60);
      const minutes = Math.round(durationMinutes) % 60;
      if (hours === 0) return `${minutes} ${units.minutes}`;
      if (minutes === 0) return `${hours} ${units.hours}`;
      return `${hours} ${units.hours} ${minutes} ${units.minutes}`;
    },
  };
}
