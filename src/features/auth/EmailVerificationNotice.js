import { useMutation, useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { fetchUnverifiedEmail, sendVerificationEmail } from '../../api/auth.js';
import { queryKeys, useFirebase, useSession } from '../../api/index.js';
import { Banner, showToast } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';

/** Renders nothing unless the user has a password account whose address is unconfirmed. */
export function EmailVerificationNotice() {
  const { t, i18n } = useTranslation('auth');
  const { auth } = useFirebase();
  const { userId } = useSession();
  const { data: email } = useQuery({
    queryKey: queryKeys.profile(userId, 'unverifiedEmail'),
    queryFn: () => fetchUnverifiedEmail(auth),
    // The user confirms in their mail app, so every return to this app checks again.
    staleTime: 0,
  });
  const resend = useMutation({
    mutationFn: () => sendVerificationEmail(auth),
    onSuccess: () => showToast(t('emailVerification.sent')),
    onError: (error) => showToast(describeError(i18n, error), { tone: 'error' }),
  });

  if (!email) return null;
  return (
    <Banner
      tone="primary"
      icon={Mail}
      message={t('emailVerification.message', { email })}
      action={{
        label: t('emailVerification.resend'),
        disabled: resend.isPending,
        onPress: () => resend.mutate(),
      }}
    />
  );
}
