import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/index.js';

/** Warns that the buyer has tickets for some of `sessionIds`. `onChange` gets the other ids. */
export function BookedDatesNotice({ sessionIds, bookedSessionIds, disabled, onChange }) {
  const { t } = useTranslation('checkout');
  const count = bookedSessionIds.length;
  if (count === 0) return null;

  const otherIds = sessionIds.filter((id) => !bookedSessionIds.includes(id));
  const removeAction = {
    label: t('booked.remove', { count }),
    disabled,
    onPress: () => onChange(otherIds),
  };
  return (
    <Banner
      tone="primary"
      message={sessionIds.length === 1 ? t('booked.date') : t('booked.dates', { count })}
      action={otherIds.length > 0 ? removeAction : null}
    />
  );
}
