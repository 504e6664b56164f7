import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasAppleProvider, useDeletionPreview } from '../../api/account.js';
import { useFirebase, useSession } from '../../api/index.js';
import {
  Banner,
  Button,
  ConnectionBanner,
  QueryContent,
  Screen,
  TextButton,
  useIsOffline,
} from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { useServices } from '../../services/ServicesProvider.js';
import { RequireAccount } from '../auth/index.js';
import { AppleConfirmationSheet, PasswordConfirmationSheet } from './confirmationSheets.js';
import { DeletionConsequences } from './DeletionConsequences.js';
import { ExportSheet } from './ExportSheet.js';
import { SupportRow } from './SupportRow.js';

const BLOCKER_PATHS = { 'balance-negative': '/finance', 'balance-not-payable': '/verification' };

function BlockerBanner({ preview: { blocker, finalBalanceCents } }) {
  const { t, i18n } = useTranslation('account');
  const router = useRouter();
  const details = { amountCents: Math.abs(finalBalanceCents) };
  return (
    <>
      <Banner
        title={t('deletion.blockedTitle')}
        message={describeError(i18n, { code: blocker, details })}
        action={{
          label: t(`deletion.blockerActions.${blocker}`),
          onPress: () => router.push(BLOCKER_PATHS[blocker]),
        }}
      />
      <SupportRow />
    </>
  );
}

function DeleteAccountContent() {
  const { t } = useTranslation('account');
  const { auth } = useFirebase();
  const { appleSignIn } = useServices();
  const isOffline = useIsOffline();
  const previewQuery = useDeletionPreview();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function openConfirmation() {
    const usesApple = hasAppleProvider(auth) && (await appleSignIn.isAvailable());
    setSheetName(usesApple ? 'apple' : 'password');
  }

  const footer = previewQuery.data && (
    <Button
      variant="destructive"
      label={t('deletion.action')}
      disabled={isOffline || previewQuery.data.blocker !== null}
      onPress={openConfirmation}
    />
  );

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={t('deletion.subtitle')}
      fallbackHref="/profile"
      banner={<ConnectionBanner query={previewQuery} offlineMessage={t('deletion.offline')} />}
      footer={footer}
    >
      <QueryContent query={previewQuery}>
        {(preview) => (
          <>
            {preview.blocker ? <BlockerBanner preview={preview} /> : null}
            <DeletionConsequences preview={preview} />
            <TextButton
              icon={Download}
              label={t('deletion.exportFirst')}
              onPress={() => setSheetName('export')}
            />
          </>
        )}
      </QueryContent>
      <ExportSheet visible={sheetName === 'export'} onClose={closeSheet} />
      {sheetName === 'password' ? <PasswordConfirmationSheet onClose={closeSheet} /> : null}
      {sheetName === 'apple' ? <AppleConfirmationSheet onClose={closeSheet} /> : null}
    </Screen>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { status } = useSession();
  // An account can be deleted before Profile setup is complete.
  if (status === 'signed-in' || status === 'profile-missing') return <DeleteAccountContent />;
  return <RequireAccount title={t('deletion.title')} message={t('deletion.guestMessage')} />;
}
