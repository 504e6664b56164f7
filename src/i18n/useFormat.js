import { useTranslation } from 'react-i18next';

import { getFormatters } from './formatters.js';

export function useFormat() {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language);
}
