import { addMinutes } from 'date-fns/addMinutes';

import { HOLD_MINUTES } from '../../src/domain/deadlines.js';
import { OperationError } from '../../src/domain/errors.js';
import { MIN_CHARGE_CENTS } from '../../src/domain/limits.js';
import { allocateCents, sumCents } from '../../src/domain/money.js';
import {
  calculatePlatformFee,
  isBelowMinimumCharge,
  requiresBillingAddress,
} from '../../src/domain/pricing.js';

function assertChargeable({ expectedTotalCents, billingAddress }, totalCents) {
  if (totalCents !== expectedTotalCents) {
    throw new OperationError(
      'price-changed',
      `totalCents ${totalCents} differs from expectedTotalCents ${expectedTotalCents}`,
      { totalCents },
    );
  }
  if (isBelowMinimumCharge(totalCents)) {
    throw new OperationError(
      'total-below-minimum',
      `totalCents ${totalCents} is below ${MIN_CHARGE_CENTS}`,
      { totalCents, minimumCents: MIN_CHARGE_CENTS },
    );
  }
  if (requiresBillingAddress(totalCents) && !billingAddress) {
    throw new OperationError(
      'billing-address-required',
      `totalCents ${totalCents} requires billingAddress`,
      { field: 'billingAddress' },
    );
  }
}

/** Returns a pending order for `pricedFields`, with its total and fee split over the items. */
export function buildOrder({ user, clock }, request, pricedFields) {
  const { items, discountCents = 0 } = pricedFields;
  const subtotalCents = sumCents(items, 'priceCents');
  const totalCents = subtotalCents - discountCents;
  assertChargeable(request, totalCents);

  const feeCents = calculatePlatformFee(totalCents);
  const paidShares = allocateCents(
    totalCents,
    items.map((item) => item.priceCents),
  );
  const feeShares = allocateCents(feeCents, paidShares);
  return {
    code: null,
    codeId: null,
    captureMethod: 'automatic',
    ...pricedFields,
    id: request.orderId,
    type: request.type,
    userId: user.id,
    sellerId: request.sellerId,
    buyerName: user.displayName,
    billingAddress: request.billingAddress,
    status: 'pending',
    failureReason: null,
    items: items.map((item, index) => ({
      ...item,
      paidCents: paidShares[index],
      feeCents: feeShares[index],
      processingCents: 0,
      refundedCents: 0,
      isRevoked: false,
    })),
    subtotalCents,
    discountCents,
    totalCents,
    feeCents,
    processingCents: 0,
    refundedCents: 0,
    creditedCents: 0,
    isChargedBack: false,
    paymentRef: null,
    invoiceNumber: null,
    createdAt: clock.now(),
    expiresAt: addMinutes(clock.now(), HOLD_MINUTES),
    paidAt: null,
  };
}
