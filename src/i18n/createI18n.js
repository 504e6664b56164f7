import { createInstance } from 'i18next';

import de from './de/index.js';
import en from './en/index.js';
import { getFormatters } from './formatters.js';

const resources = { en, de };

export const LANGUAGES = Object.keys(resources);

// Interpolation format -> formatter, as in "{{amountCents, money}}".
const FORMATTER_NAMES = {
  money: 'formatMoney',
  price: 'formatPrice',
  time: 'formatTime',
  date: 'formatDate',
  shortDate: 'formatShortDate',
  fullDate: 'formatFullDate',
  month: 'formatMonthYear',
  dateTime: 'formatDateTime',
  duration: 'formatDuration',
  distance: 'formatDistance',
};

/**
 * Returns an initialized i18next instance. Hermes has no Intl.PluralRules; i18next then selects
 * `_one` for a count of 1 and `_other` otherwise, which is the English and the German rule.
 */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language ?? 'en',
    fallbackLng: 'en',
    supportedLngs: LANGUAGES,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const [formatName, formatterName] of Object.entries(FORMATTER_NAMES)) {
    i18n.services.formatter.add(formatName, (value, valueLanguage, values) =>
      getFormatters(valueLanguage)[formatterName](value, values.timeZone),
    );
  }
  return i18n;
}
