import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePayouts } from '../../api/finance.js';
import { useInvoices } from '../../api/invoices.js';
import {
  ChoiceField,
  ConnectionBanner,
  EmptyState,
  List,
  QueryContent,
  ScreenTitle,
  SegmentedControl,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { BalanceSummary } from './BalanceSummary.js';
import { MonthSummary } from './MonthSummary.js';
import { ChartSkeleton, RevenueChart } from './RevenueChart.js';
import { InvoiceRow, PayoutRow, SubjectRow } from './rows.js';

const TABS = {
  revenue: { icon: ChartColumn, renderItem: ({ item }) => <SubjectRow item={item} /> },
  payouts: { icon: Landmark, renderItem: ({ item }) => <PayoutRow item={item} /> },
  invoices: { icon: FileText, renderItem: ({ item }) => <InvoiceRow item={item} /> },
};
const INVOICE_KINDS = ['issued', 'fees'];

/** One list for the whole screen. A tab's documents are read only once it is selected. */
export function FinanceList({ balanceQuery, revenue }) {
  const { t } = useTranslation('finance');
  const [tab, setTab] = useState('revenue');
  const [invoiceKind, setInvoiceKind] = useState('issued');
  const payouts = usePayouts({ enabled: tab === 'payouts' });
  const invoices = useInvoices(invoiceKind, { enabled: tab === 'invoices' });
  const query = { revenue: revenue.query, payouts, invoices }[tab];
  const emptyMessageKey =
    tab === 'invoices' ? `invoices.emptyMessages.${invoiceKind}` : `${tab}.emptyMessage`;

  function showMonth(month) {
    revenue.selectMonth(month);
    setTab('revenue');
  }

  const header = (
    <View style={styles.header}>
      <ScreenTitle title={t('title')} />
      <ConnectionBanner query={balanceQuery} />
      <BalanceSummary balance={balanceQuery.data} />
      {revenue.query.isPending ? <ChartSkeleton /> : null}
      {revenue.query.data ? (
        <RevenueChart bars={revenue.bars} selectedMonth={revenue.month} onSelect={showMonth} />
      ) : null}
      <SegmentedControl
        options={Object.keys(TABS).map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'revenue' ? <MonthSummary revenue={revenue} /> : null}
      {tab === 'invoices' ? (
        <ChoiceField
          options={INVOICE_KINDS.map((value) => ({ value, label: t(`invoices.${value}`) }))}
          value={invoiceKind}
          onChange={setInvoiceKind}
        />
      ) : null}
    </View>
  );

  const empty = (
    <QueryContent query={query}>
      {() => (
        <EmptyState
          icon={TABS[tab].icon}
          title={t(`${tab}.emptyTitle`)}
          message={t(emptyMessageKey)}
        />
      )}
    </QueryContent>
  );

  return (
    <List
      query={query}
      data={tab === 'revenue' ? revenue.subjects : (query.data ?? [])}
      renderItem={TABS[tab].renderItem}
      onRefresh={() => Promise.all([balanceQuery.refetch(), query.refetch()])}
      header={header}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.xs } });
