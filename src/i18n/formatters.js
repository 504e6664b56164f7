import { createDateFormatters } from './dateFormatters.js';
import de from './de/common.js';
import en from './en/common.js';
import { createNumberFormatters } from './numberFormatters.js';

const LANGUAGE_SETTINGS = {
  en: { locale: 'en-GB', text: en.formats },
  de: { locale: 'de-DE', text: de.formats },
};

const formattersByLocale = new Map();

/** Returns the number and date formatters of `language`, or the English ones if it is unknown. */
export function getFormatters(language) {
  const { locale, text } = LANGUAGE_SETTINGS[language] ?? LANGUAGE_SETTINGS.en;
  if (!formattersByLocale.has(locale)) {
    formattersByLocale.set(locale, {
      locale,
      ...createNumberFormatters(locale, text.units),
      ...createDateFormatters(locale, text),
    });
  }
  return formattersByLocale.get(locale);
}
