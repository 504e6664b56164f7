import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesProvider.js';
import { ExternalLinkRow } from './ExternalLinkRow.js';

export function SupportRow() {
  const { t } = useTranslation('profile');
  const { supportEmail } = useServices().config;
  return (
    <ExternalLinkRow
      title={t('about.support')}
      subtitle={supportEmail}
      url={`mailto:${supportEmail}`}
    />
  );
}
