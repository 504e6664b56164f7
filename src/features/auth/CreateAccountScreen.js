import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createAccount } from '../../api/auth.js';
import { useFirebase, useSession } from '../../api/index.js';
import { Button, FormError, Screen, useZodForm } from '../../components/index.js';
import { CredentialFields } from './CredentialFields.js';
import { newAccountSchema } from './credentialSchemas.js';

export function CreateAccountScreen() {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams();
  const { auth } = useFirebase();
  const { status } = useSession();
  const form = useZodForm({
    schema: newAccountSchema,
    initialValues: { email, password: '' },
    onSubmit: (credentials) => createAccount(auth, credentials),
  });

  return (
    <Screen
      title={t('createAccount.title')}
      subtitle={t('createAccount.subtitle')}
      fallbackHref="/welcome"
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('createAccount.submit')}
            loading={form.isSubmitting || status !== 'guest'}
            onPress={form.submit}
          />
        </>
      }
    >
      <CredentialFields form={form} isNewAccount />
    </Screen>
  );
}
