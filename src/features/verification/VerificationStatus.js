import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import {
  Banner,
  Button,
  ConnectionBanner,
  ListRow,
  QueryContent,
  Screen,
  Section,
  showToast,
  SkeletonRows,
  Text,
  useAnnouncement,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useServices } from '../../services/ServicesProvider.js';
import { UpdateDetailsButton } from './UpdateDetailsButton.js';
import { VerificationBadge } from './VerificationBadge.js';

function SubmittedDetails({ verification }) {
  const { t } = useTranslation('verification');
  const { formatFullDate, formatNumber } = useFormat();
  const { address, vatMode, vatPercent } = verification;
  const details = {
    legalName: verification.legalName,
    businessType: t(`businessTypes.${verification.businessType}`),
    dateOfBirth: formatFullDate(verification.dateOfBirth),
    address: `${address.street}\n${address.postcode} ${address.city}`,
    taxNumber: verification.taxNumber,
    vatMode: vatMode === 'rate' ? `${formatNumber(vatPercent)} %` : t(`vatModes.${vatMode}.label`),
    iban: t('ibanEnding', { digits: verification.ibanLast4 }),
  };
  return (
    <Section title={t('details')}>
      {Object.entries(details).map(([name, text]) => (
        <ListRow
          key={name}
          title={t(`fields.${name}`)}
          trailing={
            <Text color="textMuted" align="right">
              {text}
            </Text>
          }
        />
      ))}
    </Section>
  );
}

function StatusActions({ status, canResubmit, onResubmit }) {
  const { t } = useTranslation('verification');
  const router = useRouter();
  const { config, externalApps } = useServices();

  if (status === 'rejected') {
    return <Button label={t('resubmit')} disabled={!canResubmit} onPress={onResubmit} />;
  }
  if (status === 'suspended' && config.supportEmail) {
    const openMailApp = () =>
      externalApps
        .openUrl(`mailto:${config.supportEmail}`)
        .catch(() => showToast(t('noMailApp', { email: config.supportEmail }), { tone: 'info' }));
    return <Button label={t('contactSupport')} onPress={openMailApp} />;
  }
  return <Button label={t('openHosting')} onPress={() => router.dismissTo('/hosting')} />;
}

/** `verification` is the query of the submitted details. */
export function VerificationStatus({ verification, onResubmit }) {
  const { t } = useTranslation('verification');
  const { verificationStatus: status, verificationReason } = useSession().profile;
  const title = t(`statuses.${status}.title`);
  useAnnouncement(title);

  return (
    <Screen
      barTitle={t('title')}
      title={title}
      subtitle={t(`statuses.${status}.message`)}
      banner={<ConnectionBanner query={verification} />}
      fallbackHref="/hosting"
      footer={
        <StatusActions
          status={status}
          canResubmit={Boolean(verification.data)}
          onResubmit={onResubmit}
        />
      }
    >
      {verificationReason ? (
        <Banner tone="error" title={t('reason')} message={verificationReason} />
      ) : (
        <VerificationBadge status={status} />
      )}
      <QueryContent query={verification} skeleton={<SkeletonRows count={4} />}>
        {(details) => (details ? <SubmittedDetails verification={details} /> : null)}
      </QueryContent>
      {status === 'verified' && verification.data ? (
        <UpdateDetailsButton onConfirm={onResubmit} />
      ) : null}
    </Screen>
  );
}
