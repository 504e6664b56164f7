import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/index.js';

export function CapacityField({ form }) {
  const { t } = useTranslation('courseEditor');
  return (
    <FormTextField
      form={form}
      name="capacity"
      label={t('price.capacity')}
      numeral
      inputMode="numeric"
    />
  );
}
