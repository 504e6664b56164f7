import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/index.js';

export function EmailField({ form, ...fieldProps }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      form={form}
      name="email"
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...fieldProps}
    />
  );
}
