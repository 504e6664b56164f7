import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/index.js';
import { hasFilters, RADIUS_OPTIONS_KM } from '../../domain/courseSearch.js';

export function NoResults({ search, onClearFilters, onUpdateSearch, onChoosePlace }) {
  const { t } = useTranslation('discover');
  const isFiltered = hasFilters(search);
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((radiusKm) => radiusKm > search.radiusKm);
  const [action, secondaryAction] = [
    isFiltered && { label: t('empty.clearFilters'), onPress: onClearFilters },
    widerRadiusKm && {
      label: t('empty.widenRadius', { radiusKm: widerRadiusKm }),
      onPress: () => onUpdateSearch({ radiusKm: widerRadiusKm }),
    },
    { label: t('empty.choosePlace'), onPress: onChoosePlace },
  ].filter(Boolean);

  return (
    <EmptyState
      artwork={search.categoryId ?? 'ceramics'}
      title={t('empty.title')}
      message={t(isFiltered ? 'empty.filtered' : 'empty.unfiltered', { radiusKm: search.radiusKm })}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
