import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat.js';

/** Returns `getPriceLabel(priceCents)`, which words a price of 0 as "Free". */
export function usePriceLabel() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (priceCents) => (priceCents === 0 ? t('free') : formatPrice(priceCents));
}
