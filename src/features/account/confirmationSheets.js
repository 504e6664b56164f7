import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reauthenticateWithAppleToken, reauthenticateWithPassword } from '../../api/account.js';
import { isConnectionError, runRequest, useFirebase } from '../../api/index.js';
import { ConfirmSheet, FormTextField, useZodForm } from '../../components/index.js';
import { OperationError } from '../../domain/errors.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useDeleteAccount } from './useDeleteAccount.js';

const passwordSchema = z.object({ password: z.string().min(1, { error: 'required' }) });

function DeletionSheet(props) {
  const { t } = useTranslation('account');
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.confirmTitle')}
      cancelLabel={t('deletion.keep')}
      {...props}
    />
  );
}

export function PasswordConfirmationSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { auth } = useFirebase();
  const deleteAccount = useDeleteAccount();
  const form = useZodForm({
    schema: passwordSchema,
    initialValues: { password: '' },
    async onSubmit({ password }) {
      await reauthenticateWithPassword(auth, password);
      await deleteAccount();
    },
  });

  return (
    <DeletionSheet
      message={t('deletion.passwordMessage')}
      confirmLabel={t('deletion.passwordConfirm')}
      loading={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="password"
        label={t('auth:password')}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
      />
    </DeletionSheet>
  );
}

/** Returns false if the user cancels Apple's prompt. */
async function revokeAppleAuthorization({ auth, appleSignIn }) {
  try {
    const authorization = await appleSignIn.signIn();
    if (authorization === null) return false;
    const { user } = await reauthenticateWithAppleToken(auth, authorization);
    const { authorizationCode } = authorization;
    await runRequest(() => appleSignIn.revokeAuthorization({ user, authorizationCode }));
    return true;
  } catch (error) {
    if (isConnectionError(error) || error.code === 'wrong-apple-account') throw error;
    throw new OperationError('apple-confirmation-failed', error.message);
  }
}

export function AppleConfirmationSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { auth } = useFirebase();
  const { appleSignIn } = useServices();
  const deleteAccount = useDeleteAccount();
  const confirmation = useMutation({
    async mutationFn() {
      // Revocation comes first, because it needs the Auth account.
      if (await revokeAppleAuthorization({ auth, appleSignIn })) await deleteAccount();
    },
  });

  return (
    <DeletionSheet
      message={t('deletion.appleMessage')}
      confirmLabel={t('deletion.appleConfirm')}
      loading={confirmation.isPending}
      error={confirmation.error}
      onConfirm={() => confirmation.mutate()}
      onClose={onClose}
    />
  );
}
