import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../components/index.js';
import { ExportSheet } from './ExportSheet.js';

export function DataSection() {
  const { t } = useTranslation('account');
  const router = useRouter();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Section title={t('data')}>
      <ListRow icon={Download} title={t('export.title')} onPress={() => setIsExportOpen(true)} />
      <ListRow
        icon={Trash}
        title={t('deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
      <ExportSheet visible={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </Section>
  );
}
