import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { ExternalLinkRow, SupportRow } from '../account/index.js';

export function AboutSection() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { termsUrl, privacyUrl, imprintUrl } = useServices().config;

  return (
    <Section title={t('about.title')}>
      <SupportRow />
      <ExternalLinkRow title={t('auth:legal.terms')} url={termsUrl} />
      <ExternalLinkRow title={t('auth:legal.privacy')} url={privacyUrl} />
      <ExternalLinkRow title={t('about.imprint')} url={imprintUrl} />
      <ListRow title={t('credits.title')} onPress={() => router.push('/profile/credits')} />
    </Section>
  );
}
