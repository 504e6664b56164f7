import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { fetchPdfSource, useInvoicePdf } from '../../api/invoices.js';
import { Button, ErrorBanner, QueryContent, Screen } from '../../components/index.js';
import { isCreditNote } from '../../domain/invoices.js';
import { useServices } from '../../services/ServicesProvider.js';
import { RequireAccount } from '../auth/index.js';
import { InvoicePdf, PageSkeleton } from './InvoicePdf.js';

function describeTitle(t, invoice) {
  const key = isCreditNote(invoice) ? 'invoices.creditNote' : 'invoices.invoice';
  return t(key, { number: invoice.number });
}

function ShareButton({ invoice }) {
  const { t } = useTranslation('finance');
  const services = useServices();
  const sharing = useMutation({
    async mutationFn() {
      const source = await fetchPdfSource(services, invoice.id);
      const fileName = `${describeTitle(t, invoice)}.pdf`;
      await services.fileSharing.sharePdf({ ...source, fileName });
    },
  });

  return (
    <>
      <ErrorBanner error={sharing.error} />
      <Button
        label={t('invoices.share')}
        icon={Share}
        loading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

function InvoiceContent() {
  const { invoiceId } = useLocalSearchParams();
  const query = useInvoicePdf(invoiceId);
  const invoice = query.data?.invoice;

  return (
    <Screen
      scroll={false}
      barTitle={invoice?.number}
      footer={invoice && <ShareButton invoice={invoice} />}
    >
      <QueryContent query={query} skeleton={<PageSkeleton />}>
        {({ source }) => <InvoicePdf source={source} onRefreshSource={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

export function InvoiceScreen() {
  const { t } = useTranslation('finance');
  return (
    <RequireAccount title={t('tabs.invoices')} message={t('purchases.guestMessage')}>
      <InvoiceContent />
    </RequireAccount>
  );
}
