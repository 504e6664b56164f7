import { useTranslation } from 'react-i18next';

import { Screen, Section } from '../../components/index.js';
import { DATA_CREDITS } from '../../domain/dataCredits.js';
import { ExternalLinkRow } from '../account/index.js';

export function DataCreditsScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('credits.title')} subtitle={t('credits.subtitle')} fallbackHref="/profile">
      <Section>
        {DATA_CREDITS.map(({ name, license, url }) => (
          <ExternalLinkRow key={name} title={name} subtitle={license} url={url} />
        ))}
      </Section>
    </Screen>
  );
}
