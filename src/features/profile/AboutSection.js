import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { ExternalLinkRow } from './ExternalLinkRow.js';

/** Omits a link that the operator has not configured. */
export function AboutSection() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { supportEmail, termsUrl, privacyUrl, imprintUrl } = useServices().config;
  const links = [
    {
      title: t('about.support'),
      subtitle: supportEmail,
      url: supportEmail && `mailto:${supportEmail}`,
    },
    { title: t('auth:legal.terms'), url: termsUrl },
    { title: t('auth:legal.privacy'), url: privacyUrl },
    { title: t('about.imprint'), url: imprintUrl },
  ].filter(({ url }) => url);

  return (
    <Section title={t('about.title')}>
      {links.map((link) => (
        <ExternalLinkRow key={link.title} {...link} />
      ))}
      <ListRow title={t('credits.title')} onPress={() => router.push('/profile/credits')} />
    </Section>
  );
}
