import { allocateCents } from '../../src/domain/money.js';
import { issueInvoice } from '../billing/invoices.js';
import { recordSale } from '../billing/ledger.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { products } from './products/index.js';

function enqueueConfirmation(context, transaction, order) {
  if (order.type === 'room') return;
  enqueueNotification(context, transaction, {
    userId: order.userId,
    type: `${order.type}-order-paid`,
    params: { title: order.title, count: order.items.length },
    path: order.type === 'ticket' ? `/ticket/${order.items[0].id}` : '/tickets',
  });
}

/** Delivers an order whose holds are in place. A free order gets no ledger entry and no invoice. */
export async function markOrderPaid(context, transaction, openOrder, processingCents) {
  const processingShares = allocateCents(
    processingCents,
    openOrder.items.map((item) => item.paidCents),
  );
  const order = {
    ...openOrder,
    status: 'paid',
    failureReason: null,
    expiresAt: null,
    paidAt: context.clock.now(),
    processingCents,
    items: openOrder.items.map((item, index) => ({
      ...item,
      processingCents: processingShares[index],
    })),
  };
  order.items = await products[order.type].fulfillOrder(context, transaction, order);
  if (order.totalCents > 0) {
    await recordSale(context, transaction, order);
    order.invoiceNumber = await issueInvoice(context, transaction, order);
  }
  transaction.set(`orders/${order.id}`, order);
  enqueueConfirmation(context, transaction, order);
  return order;
}
