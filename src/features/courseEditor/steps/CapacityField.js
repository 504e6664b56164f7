import { useTranslation } from 'react-i18next';

import { IntegerField } from '../../../components/index.js';

export function CapacityField({ form }) {
  const { t } = useTranslation('courseEditor');
  return <IntegerField form={form} name="capacity" label={t('price.capacity')} />;
}
