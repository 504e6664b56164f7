import { OperationError } from '../domain/errors.js';

/** Fails closed until a payment vendor's sheet replaces it in the production entry. */
export const unconfiguredPaymentSheet = {
  async present() {
    throw new OperationError('payments-unavailable', 'No payment sheet is configured');
  },
};
