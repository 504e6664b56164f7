import { useLocalSearchParams, useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendPasswordReset } from '../../api/auth.js';
import { useFirebase } from '../../api/index.js';
import { Button, EmptyState, FormError, Screen, useZodForm } from '../../components/index.js';
import { passwordResetSchema } from './credentialSchemas.js';
import { EmailField } from './EmailField.js';

export function ResetPasswordScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { email = '' } = useLocalSearchParams();
  const { auth } = useFirebase();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useZodForm({
    schema: passwordResetSchema,
    initialValues: { email },
    async onSubmit(values) {
      await sendPasswordReset(auth, values);
      setRecipientEmail(values.email);
    },
  });

  if (recipientEmail) {
    return (
      <Screen
        fallbackHref="/sign-in"
        footer={
          <Button
            label={t('resetPassword.backToSignIn')}
            onPress={() => router.dismissTo('/sign-in')}
          />
        }
      >
        <EmptyState
          icon={Mail}
          title={t('resetPassword.sentTitle')}
          message={t('resetPassword.sentMessage', { email: recipientEmail })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('resetPassword.title')}
      subtitle={t('resetPassword.subtitle')}
      fallbackHref="/sign-in"
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('resetPassword.submit')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <EmailField form={form} returnKeyType="send" onSubmitEditing={form.submit} />
    </Screen>
  );
}
