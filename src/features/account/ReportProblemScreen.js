import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBuyerDispute } from '../../api/disputes.js';
import { usePurchase } from '../../api/purchases.js';
import { ConnectionBanner, ErrorState, QueryContent, Screen } from '../../components/index.js';
import { RequireAccount } from '../auth/index.js';
import { DisputeStatus } from './DisputeStatus.js';
import { ProblemForm } from './ProblemForm.js';

function ReportProblemContent() {
  const { t } = useTranslation('account');
  const { orderId } = useLocalSearchParams();
  const orderQuery = usePurchase(orderId);
  const disputeQuery = useBuyerDispute(orderId);
  const { data: order } = orderQuery;

  if (order && disputeQuery.data === null) return <ProblemForm order={order} />;

  // Until the order has loaded, its query decides between the skeleton and an error.
  const query = order ? disputeQuery : orderQuery;
  return (
    <Screen
      title={t(disputeQuery.data ? 'problem.reportedTitle' : 'problem.title')}
      subtitle={order?.title}
      fallbackHref={`/purchases/${orderId}`}
      banner={<ConnectionBanner query={query} />}
    >
      <QueryContent query={query}>
        {() =>
          order ? (
            <DisputeStatus dispute={disputeQuery.data} />
          ) : (
            <ErrorState error={{ code: 'not-found' }} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function ReportProblemScreen() {
  const { t } = useTranslation('account');
  return (
    <RequireAccount title={t('problem.title')} message={t('finance:purchases.guestMessage')}>
      <ReportProblemContent />
    </RequireAccount>
  );
}
