import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/index.js';
import { MIN_PASSWORD_LENGTH } from './credentialSchemas.js';
import { EmailField } from './EmailField.js';

export function CredentialFields({ form, isNewAccount = false }) {
  const { t } = useTranslation('auth');
  const passwordRef = useRef(null);
  const newPasswordHint = t('createAccount.passwordHint', { minLength: MIN_PASSWORD_LENGTH });
  return (
    <>
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <FormTextField
        ref={passwordRef}
        form={form}
        name="password"
        label={t('password')}
        hint={isNewAccount ? newPasswordHint : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
