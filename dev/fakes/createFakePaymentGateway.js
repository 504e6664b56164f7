import { PAYMENT_GATEWAY_METHODS } from '../../functions/gateways/paymentGateway.js';
import { createAccounts } from './payments/accounts.js';
import { createPayments, FEE_SCHEDULE } from './payments/payments.js';
import { createRefunds } from './payments/refunds.js';
import { createWebhooks } from './payments/webhooks.js';
import { createMemoryStore } from './stores.js';

/** A PaymentGateway, with further methods that act as the buyer, the bank and the network. */
export function createFakePaymentGateway({ store = createMemoryStore() } = {}) {
  const { emitEvent, ...webhooks } = createWebhooks(store);
  const getOutcome = async (kind) => (await store.get('outcomes', kind))?.status ?? 'succeeded';
  const dependencies = { store, emitEvent, getOutcome };
  const methods = {
    getFeeSchedule: async () => FEE_SCHEDULE,
    ...createPayments(dependencies),
    ...createRefunds(dependencies),
    ...createAccounts(dependencies),
    ...webhooks,
  };
  const scheduledTimeouts = new Map();

  async function callWithTimeout(methodName, input) {
    const phase = scheduledTimeouts.get(methodName);
    scheduledTimeouts.delete(methodName);
    const result = phase === 'before' ? null : await methods[methodName](input);
    if (phase) throw new Error(`${methodName} timed out ${phase} taking effect`);
    return result;
  }

  return {
    ...methods,
    ...Object.fromEntries(
      PAYMENT_GATEWAY_METHODS.map((name) => [name, (input) => callWithTimeout(name, input)]),
    ),

    /** Makes the next call of `methodName` in this process throw, 'before' or 'after' its effect. */
    scheduleTimeout: (methodName, phase) => void scheduledTimeouts.set(methodName, phase),

    /** Sets how every later 'capture', 'refund' or 'payout' ends: 'succeeded', 'pending' or 'failed'. */
    setOutcome: async (kind, status) =>
      void (await store.update('outcomes', kind, () => ({ status }))),
  };
}
