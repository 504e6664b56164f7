import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalance } from '../../api/finance.js';
import {
  IconButton,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '../../components/index.js';
import { RequireAccount } from '../auth/index.js';
import { ExportSheet } from './ExportSheet.js';
import { FinanceList } from './FinanceList.js';
import { ChartSkeleton } from './RevenueChart.js';
import { useRevenue } from './useRevenue.js';

function FinanceSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton width="55%" height={12} />
        <Skeleton width="50%" height={48} />
      </SkeletonGroup>
      <ChartSkeleton />
      <SkeletonRows count={3} />
    </>
  );
}

function FinanceContent() {
  const { t } = useTranslation('finance');
  const balanceQuery = useBalance();
  const revenue = useRevenue();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen
      scroll={false}
      // With data, the title scrolls as part of the list.
      title={balanceQuery.data ? null : t('title')}
      fallbackHref="/hosting"
      actions={
        <IconButton
          icon={Download}
          label={t('export.open')}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <QueryContent query={balanceQuery} skeleton={<FinanceSkeleton />}>
        {() => <FinanceList balanceQuery={balanceQuery} revenue={revenue} />}
      </QueryContent>
      {isExportOpen ? (
        <ExportSheet month={revenue.month} onClose={() => setIsExportOpen(false)} />
      ) : null}
    </Screen>
  );
}

export function FinanceScreen() {
  const { t } = useTranslation('finance');
  return (
    <RequireAccount title={t('title')}>
      <FinanceContent />
    </RequireAccount>
  );
}
