/** A legal name that contains one of these words selects the onboarding's result. */
function decideByName(legalName) {
  if (/reject/i.test(legalName)) {
    return {
      status: 'rejected',
      reason: 'The name does not match the holder of the bank account.',
    };
  }
  if (/review/i.test(legalName)) return { status: 'review', reason: null };
  return { status: /pending/i.test(legalName) ? 'pending' : 'verified', reason: null };
}

export function createAccounts({ store, emitEvent, getOutcome }) {
  const getFailureReason = (status) => (status === 'failed' ? 'account-closed' : null);

  return {
    createOnboarding({ legalName, reference, idempotencyKey }) {
      const accountId = `acct_${idempotencyKey}`;
      const newAccount = { accountId, reference, ...decideByName(legalName) };
      return store.update('accounts', accountId, (current) => current ?? newAccount);
    },

    getOnboarding: ({ accountId }) => store.get('accounts', accountId),

    /** Sets an onboarding's `status` to 'verified', 'review' or 'rejected'. */
    async decideOnboarding({ accountId, status, reason = null }) {
      const account = await store.update('accounts', accountId, (current) => ({
        ...current,
        status,
        reason,
      }));
      await emitEvent('onboarding.updated', account.reference);
    },

    async createPayout({ accountId, amountCents, reference, idempotencyKey }) {
      const id = `po_${idempotencyKey}`;
      const status = await getOutcome('payout');
      const failureReason = getFailureReason(status);
      const newPayout = { id, accountId, amountCents, reference, status, failureReason };
      return store.update('payouts', id, (current) => current ?? newPayout);
    },

    getPayout: ({ payoutId }) => store.get('payouts', payoutId),

    /** Ends a pending payout with `status` 'succeeded' or 'failed'. */
    async finishPayout({ payoutId, status }) {
      const payout = await store.update('payouts', payoutId, (current) =>
        current.status === 'pending'
          ? { ...current, status, failureReason: getFailureReason(status) }
          : current,
      );
      await emitEvent('payout.updated', payout.reference);
    },

    listPayouts: () => store.list('payouts'),
  };
}
