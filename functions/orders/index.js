import { z } from 'zod';

import { idSchema } from '../../src/domain/fields.js';
import { passOrderSchema, roomOrderSchema, ticketOrderSchema } from '../../src/domain/orders.js';
import { cancelTicket, confirmOrder, returnPass } from './buyerActions.js';
import { createOrder } from './createOrder.js';
import { cancelOrderPayment, expireOverdueOrders } from './expireOrders.js';
import { refundOrderItems } from './refundOrderItems.js';
import { rescheduleTicket } from './rescheduleTicket.js';
import { sendRefund } from './sendRefund.js';
import { settleOrder } from './settleOrder.js';

export const operations = {
  createOrder: {
    inputSchema: z.discriminatedUnion('type', [
      ticketOrderSchema,
      passOrderSchema,
      roomOrderSchema,
    ]),
    access: 'user',
    handler: createOrder,
  },
  confirmOrder: {
    inputSchema: z.object({ orderId: idSchema }),
    access: 'user',
    handler: confirmOrder,
  },
  cancelTicket: {
    inputSchema: z.object({ ticketId: idSchema }),
    access: 'user',
    handler: cancelTicket,
  },
  rescheduleTicket: {
    inputSchema: z.object({ ticketId: idSchema, sessionId: idSchema }),
    access: 'user',
    handler: rescheduleTicket,
  },
  returnPass: {
    inputSchema: z.object({ passPurchaseId: idSchema }),
    access: 'user',
    handler: returnPass,
  },
  getFeeSchedule: {
    inputSchema: z.object({}),
    access: 'user',
    handler: ({ paymentGateway }) => paymentGateway.getFeeSchedule(),
  },
};

async function refundReturnedVisits(context, request) {
  await refundOrderItems(context, request);
}

export const jobs = { cancelOrderPayment, sendRefund, refundReturnedVisits };

export const scheduledTasks = { expireOverdueOrders };

export const webhookHandlers = {
  'payment.updated': (context, event) => settleOrder(context, event.reference),
  'refund.updated': (context, event) => sendRefund(context, { refundId: event.reference }),
};
