import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signInWithPassword } from '../../api/auth.js';
import { useFirebase, useSession } from '../../api/index.js';
import { Button, FormError, Screen, TextButton, useZodForm } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { CredentialFields } from './CredentialFields.js';
import { signInSchema } from './credentialSchemas.js';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { auth } = useFirebase();
  const { status } = useSession();
  const form = useZodForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: (credentials) => signInWithPassword(auth, credentials),
  });

  function navigateWithEmail(pathname) {
    router.navigate({ pathname, params: { email: form.values.email } });
  }

  return (
    <Screen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      fallbackHref="/welcome"
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('signIn.submit')}
            loading={form.isSubmitting || status !== 'guest'}
            onPress={form.submit}
          />
        </>
      }
    >
      <CredentialFields form={form} />
      <View style={styles.links}>
        <TextButton
          label={t('signIn.createAccount')}
          onPress={() => navigateWithEmail('/create-account')}
        />
        <TextButton
          label={t('signIn.forgotPassword')}
          onPress={() => navigateWithEmail('/reset-password')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
