import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOperation, useSession } from '../../api/index.js';
import { ChoiceField, ErrorBanner, ListRow, Sheet } from '../../components/index.js';
import { LANGUAGES, listSellerRoles } from '../../domain/profile.js';

export function LanguageRow() {
  const { t } = useTranslation('profile');
  const { profile } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const saveProfile = useOperation('saveProfile', { onSuccess: () => setIsOpen(false) });

  function openSheet() {
    saveProfile.reset();
    setIsOpen(true);
  }

  function saveLanguage(language) {
    const { displayName, city, photoId } = profile;
    const roles = listSellerRoles(profile);
    saveProfile.mutate({ displayName, city, photoId, roles, language });
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        value={t(`language.names.${profile.language}`)}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        title={t('language.title')}
        message={t('language.message')}
        onClose={() => setIsOpen(false)}
      >
        <ChoiceField
          variant="rows"
          options={LANGUAGES.map((value) => ({ value, label: t(`language.names.${value}`) }))}
          value={saveProfile.isPending ? saveProfile.variables.language : profile.language}
          disabled={saveProfile.isPending}
          onChange={saveLanguage}
        />
        <ErrorBanner error={saveProfile.error} />
      </Sheet>
    </>
  );
}
