import { OperationError } from '../../src/domain/errors.js';

/** The methods of a PaymentGateway. docs/gateways.md describes their parameters and results. */
export const PAYMENT_GATEWAY_METHODS = [
  'getFeeSchedule',
  'createOnboarding',
  'getOnboarding',
  'createPayment',
  'getPayment',
  'capturePayment',
  'cancelPayment',
  'refund',
  'getRefund',
  'createPayout',
  'getPayout',
  'parseWebhookEvent',
];

/** Refuses every call, so that nothing is sold until a vendor adapter replaces it. */
export function createUnconfiguredPaymentGateway() {
  const createRefusal = (methodName) => async () => {
    throw new OperationError(
      'payments-unavailable',
      `${methodName}: no PaymentGateway is configured`,
    );
  };
  return {
    ...Object.fromEntries(PAYMENT_GATEWAY_METHODS.map((name) => [name, createRefusal(name)])),
    parseWebhookEvent: async () => null,
  };
}
