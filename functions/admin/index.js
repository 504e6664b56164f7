import { z } from 'zod';

import { problemReportSchema, reasonSchema } from '../../src/domain/disputes.js';
import { createIdListSchema, createIntegerSchema, idSchema } from '../../src/domain/fields.js';
import { MAX_TICKETS_PER_ORDER } from '../../src/domain/limits.js';
import { createBackOfficeHandler } from './createBackOfficeHandler.js';
import { decideVerification } from './decideVerification.js';
import { recordChargeback, reportProblem, resolveDispute } from './disputes.js';
import { refundOrder } from './refundOrder.js';
import { retryJob, retryPayout, retryRefund } from './retries.js';
import { previewBalanceSettlement, settleBalance } from './settleBalance.js';

const MAX_DEBT_CENTS = 1_000_000_000;

function defineAdminOperation(fields, handler) {
  return { inputSchema: z.object(fields), access: 'admin', handler };
}

export const operations = {
  reportProblem: { inputSchema: problemReportSchema, access: 'user', handler: reportProblem },
  decideVerification: defineAdminOperation(
    {
      userId: idSchema,
      status: z.enum(['verified', 'rejected', 'suspended']),
      reason: reasonSchema,
    },
    decideVerification,
  ),
  refundOrder: defineAdminOperation(
    { orderId: idSchema, itemIds: createIdListSchema(MAX_TICKETS_PER_ORDER), reason: reasonSchema },
    refundOrder,
  ),
  resolveDispute: defineAdminOperation(
    { disputeId: idSchema, shouldRefund: z.boolean(), reason: reasonSchema },
    resolveDispute,
  ),
  previewBalanceSettlement: defineAdminOperation({ sellerId: idSchema }, previewBalanceSettlement),
  settleBalance: defineAdminOperation(
    {
      sellerId: idSchema,
      type: z.enum(['repayment', 'write-off']),
      amountCents: createIntegerSchema(1, MAX_DEBT_CENTS),
      expectedDueCents: createIntegerSchema(-MAX_DEBT_CENTS, -1),
      reason: reasonSchema,
    },
    settleBalance,
  ),
  retryJob: defineAdminOperation({ jobId: idSchema }, retryJob),
  retryRefund: defineAdminOperation({ refundId: idSchema }, retryRefund),
  retryPayout: defineAdminOperation({ payoutId: idSchema }, retryPayout),
};

export const webhookHandlers = { 'chargeback.created': recordChargeback };

export const httpHandlers = {
  // In the functions bundle this is the directory that scripts/buildBackOffice.js writes.
  backOffice: createBackOfficeHandler(new URL('./backOffice/', import.meta.url)),
};
