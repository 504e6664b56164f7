import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOperation } from '../../api/index.js';
import { usePassPurchases } from '../../api/passPurchases.js';
import {
  ConfirmSheet,
  ConnectionBanner,
  List,
  QueryContent,
  showToast,
  SkeletonRows,
  useCurrentTime,
} from '../../components/index.js';
import { canReturnPass } from '../../domain/passes.js';
import { NoTicketsState } from './NoTicketsState.js';
import { PassRow } from './PassRow.js';

function ReturnPassSheet({ passPurchase, onClose }) {
  const { t } = useTranslation('tickets');
  const returnPass = useOperation('returnPass', {
    onSuccess({ refundCents }) {
      showToast(t('passes.returned'), { detail: t('refundPending', { cents: refundCents }) });
      onClose();
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('passes.returnTitle')}
      message={t('passes.returnMessage', {
        cents: passPurchase.paidCents,
        visits: passPurchase.visits,
      })}
      confirmLabel={t('passes.returnConfirm')}
      cancelLabel={t('passes.keep')}
      loading={returnPass.isPending}
      error={returnPass.error}
      onConfirm={() => returnPass.mutate({ passPurchaseId: passPurchase.id })}
      onClose={onClose}
    />
  );
}

export function PassList() {
  const query = usePassPurchases();
  const now = useCurrentTime();
  const [passToReturn, setPassToReturn] = useState(null);

  return (
    <>
      <ConnectionBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonRows leading="cover" count={2} />}>
        {(passPurchases) => (
          <List
            query={query}
            data={passPurchases.filter(({ expiresAt }) => expiresAt > now)}
            renderItem={({ item }) => (
              <PassRow
                passPurchase={item}
                canReturn={canReturnPass(item, now)}
                onReturn={setPassToReturn}
              />
            )}
            empty={<NoTicketsState tab="passes" />}
          />
        )}
      </QueryContent>
      {passToReturn ? (
        <ReturnPassSheet passPurchase={passToReturn} onClose={() => setPassToReturn(null)} />
      ) : null}
    </>
  );
}
