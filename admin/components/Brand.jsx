import { useTranslation } from 'react-i18next';

import logoUrl from '../../assets/source/favicon.svg';

export function Brand() {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <img src={logoUrl} alt="" width={40} height={40} />
      <div>
        <p className="brand-name">{t('common:appName')}</p>
        <p className="eyebrow">{t('name')}</p>
      </div>
    </div>
  );
}
