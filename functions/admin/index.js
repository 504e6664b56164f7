import { z } from 'zod';

import { problemReportSchema, reasonSchema } from '../../src/domain/disputes.js';
import { createIdListSchema, idSchema } from '../../src/domain/fields.js';
import { MAX_TICKETS_PER_ORDER } from '../../src/domain/limits.js';
import { createBackOfficeHandler } from './createBackOfficeHandler.js';
import { decideVerification } from './decideVerification.js';
import { recordChargeback, reportProblem, resolveDispute } from './disputes.js';
import { refundOrder } from './refundOrder.js';
import { retryJob, retryPayout, retryRefund } from './retries.js';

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
  retryJob: defineAdminOperation({ jobId: idSchema }, retryJob),
  retryRefund: defineAdminOperation({ refundId: idSchema }, retryRefund),
  retryPayout: defineAdminOperation({ payoutId: idSchema }, retryPayout),
};

export const webhookHandlers = { 'chargeback.created': recordChargeback };

export const httpHandlers = {
  // In the functions bundle this is the directory that scripts/buildBackOffice.js writes.
  backOffice: createBackOfficeHandler(new URL('./backOffice/', import.meta.url)),
};
