import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchAccountData } from '../../api/account.js';
import { useFirebase } from '../../api/index.js';
import { ConfirmSheet } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';

export function ExportSheet({ visible, onClose }) {
  const { t } = useTranslation('account');
  const { functions } = useFirebase();
  const { fileSharing } = useServices();

  const exportData = useMutation({
    async mutationFn() {
      const exportedAt = new Date().toISOString();
      const data = await fetchAccountData(functions);
      await fileSharing.shareFile({
        fileName: `studiolo-data-${exportedAt.slice(0, 10)}.json`,
        content: JSON.stringify({ exportedAt, ...data }, null, 2),
        mimeType: 'application/json',
      });
    },
    onSuccess: onClose,
  });

  function closeSheet() {
    exportData.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('export.title')}
      message={t('export.message')}
      confirmLabel={t('export.confirm')}
      loading={exportData.isPending}
      error={exportData.error}
      onConfirm={() => exportData.mutate()}
      onClose={closeSheet}
    />
  );
}
