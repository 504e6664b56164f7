import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import {
  Banner,
  Button,
  ConnectionBanner,
  FormError,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../components/index.js';
import { listSellerRoles } from '../../domain/profile.js';
import { ProfileFields, RequireAccount, useProfileForm } from '../auth/index.js';

function EditProfileForm() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { profile } = useSession();
  const scrollRef = useRef(null);
  const [initialRoles] = useState(() => listSellerRoles(profile));

  function needsVerification({ roles }) {
    return (
      profile.verificationStatus === 'none' && roles.some((role) => !initialRoles.includes(role))
    );
  }

  const form = useProfileForm({
    onSaved(values) {
      allowLeaving();
      if (needsVerification(values)) {
        router.replace('/verification');
        return;
      }
      showToast(t('edit.saved'));
      router.dismissTo('/profile');
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);
  const hasRemovedRole = initialRoles.some((role) => !form.values.roles.includes(role));

  return (
    <Screen
      title={t('edit.title')}
      fallbackHref="/profile"
      scrollRef={scrollRef}
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t(
              needsVerification(form.values)
                ? 'auth:profileSetup.continueToVerification'
                : 'common:actions.save',
            )}
            loading={form.isSubmitting}
            disabled={form.photoUpload.isUploading}
            onPress={form.submit}
          />
        </>
      }
    >
      <ProfileFields form={form} scrollRef={scrollRef} />
      {hasRemovedRole ? <Banner message={t('edit.removedRole')} /> : null}
      {discardSheet}
    </Screen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  return (
    <RequireAccount title={t('edit.title')}>
      <EditProfileForm />
    </RequireAccount>
  );
}
