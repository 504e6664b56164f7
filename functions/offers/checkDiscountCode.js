import { readDocument, requireDocument } from '../firestore/documents.js';
import { expireOverdueOrders } from '../orders/expireOrders.js';
import { getPendingOrderPath } from '../orders/products/ticketProduct.js';
import { assertCodeUsable, findDiscountCode } from './discountCodes.js';

/** The caller's next order replaces their pending one, which returns the use that it reserves. */
async function countOwnReservedUses(context, { courseId, codeId }) {
  const pendingOrder = await readDocument(context, getPendingOrderPath(context.userId, courseId));
  return pendingOrder?.codeId === codeId ? 1 : 0;
}

/** Returns the discount of a usable code without reserving a use. */
export async function checkDiscountCode(context, { courseId, code }) {
  const { leaderId, timeZone } = await requireDocument(context, `courses/${courseId}`);
  await expireOverdueOrders(context, { sellerId: leaderId });
  const discountCode = await findDiscountCode(context, { leaderId, code });
  const ownUses = await countOwnReservedUses(context, { courseId, codeId: discountCode.id });
  assertCodeUsable(context, { ...discountCode, uses: discountCode.uses - ownUses }, timeZone);
  const { percentOff, amountOffCents } = discountCode;
  return { code, percentOff, amountOffCents };
}
