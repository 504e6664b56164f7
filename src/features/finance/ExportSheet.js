import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callOperation } from '../../api/index.js';
import { Banner, Button, ChoiceField, ErrorBanner, Sheet } from '../../components/index.js';
import { addMonthsToMonth } from '../../domain/finance.js';
import { LANGUAGES } from '../../i18n/createI18n.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useServices } from '../../services/ServicesProvider.js';

/** Offers `month`, its year, and the month and year before them, which accounts usually cover. */
export function ExportSheet({ month, onClose }) {
  const { t, i18n } = useTranslation('finance');
  const { formatMonthYear } = useFormat();
  const { firebase, fileSharing } = useServices();
  const [period, setPeriod] = useState(month);
  const [language, setLanguage] = useState(i18n.language);
  const months = [month, addMonthsToMonth(month, -1)];
  const years = [month, addMonthsToMonth(month, -12)].map((value) => value.slice(0, 4));

  const csvExport = useMutation({
    async mutationFn() {
      const input = { period, language };
      const { rowCount, ...file } = await callOperation(firebase.functions, 'exportLedger', input);
      if (rowCount > 0) await fileSharing.shareFile({ ...file, mimeType: 'text/csv' });
      return { isEmpty: rowCount === 0 };
    },
  });

  function selectPeriod(value) {
    csvExport.reset();
    setPeriod(value);
  }

  function shareCsvFile() {
    // A callback of `mutate` does not run after an unmount, so it cannot close a reopened sheet.
    csvExport.mutate(undefined, {
      onSuccess({ isEmpty }) {
        if (!isEmpty) onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorBanner error={csvExport.error} />
      {csvExport.data?.isEmpty ? <Banner tone="neutral" message={t('export.empty')} /> : null}
      <Button label={t('export.submit')} loading={csvExport.isPending} onPress={shareCsvFile} />
    </>
  );

  return (
    <Sheet
      visible
      title={t('export.title')}
      message={t('export.message')}
      onClose={onClose}
      footer={footer}
    >
      <ChoiceField
        label={t('export.period')}
        options={[
          ...months.map((value) => ({ value, label: formatMonthYear(value) })),
          ...years.map((year) => ({ value: year, label: t('export.year', { year }) })),
        ]}
        value={period}
        onChange={selectPeriod}
      />
      <ChoiceField
        label={t('export.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`export.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
    </Sheet>
  );
}
