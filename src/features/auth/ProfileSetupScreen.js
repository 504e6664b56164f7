import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import {
  Button,
  ConfirmSheet,
  ConnectionBanner,
  FormError,
  Screen,
  TextButton,
  useHardwareBack,
} from '../../components/index.js';
import { hasSellerRole } from '../../domain/profile.js';
import { EmailVerificationNotice } from './EmailVerificationNotice.js';
import { LegalLinks } from './LegalLinks.js';
import { ProfileFields } from './ProfileFields.js';
import { useLeaveAuthFlow } from './useLeaveAuthFlow.js';
import { useProfileForm } from './useProfileForm.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { status, profile, signOut } = useSession();
  const leaveAuthFlow = useLeaveAuthFlow();
  const form = useProfileForm();
  const scrollRef = useRef(null);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const needsVerification =
    profile !== null && hasSellerRole(profile) && profile.verificationStatus === 'none';

  // The next screen needs the profile, so its arrival ends this one, not the save's response.
  useFocusEffect(
    useCallback(() => {
      if (needsVerification) router.replace('/verification');
      else if (status === 'signed-in' || status === 'guest') leaveAuthFlow();
    }, [needsVerification, status, router, leaveAuthFlow]),
  );

  const openLeaveSheet = () => setIsLeaveSheetOpen(true);
  useHardwareBack(openLeaveSheet);

  function confirmLeaving() {
    setIsLeaveSheetOpen(false);
    signOut();
  }

  const submitLabelKey = hasSellerRole(form.values)
    ? 'profileSetup.continueToVerification'
    : 'common:actions.continue';

  return (
    <Screen
      title={t('profileSetup.title')}
      subtitle={t('profileSetup.subtitle')}
      scrollRef={scrollRef}
      banner={<ConnectionBanner />}
      onBack={openLeaveSheet}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t(submitLabelKey)}
            loading={form.isSubmitting}
            disabled={form.photoUpload.isUploading}
            onPress={form.submit}
          />
        </>
      }
    >
      <ProfileFields form={form} scrollRef={scrollRef} />
      <LegalLinks />
      <EmailVerificationNotice />
      <TextButton
        label={t('account:deletion.title')}
        color="textMuted"
        onPress={() => router.push('/delete-account')}
      />
      <ConfirmSheet
        visible={isLeaveSheetOpen}
        title={t('profileSetup.leaveTitle')}
        message={t('profileSetup.leaveMessage')}
        confirmLabel={t('profileSetup.leaveConfirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={confirmLeaving}
        onClose={() => setIsLeaveSheetOpen(false)}
      />
    </Screen>
  );
}
