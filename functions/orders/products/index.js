import { roomProduct } from '../../rooms/roomProduct.js';
import { passProduct } from './passProduct.js';
import { ticketProduct } from './ticketProduct.js';

/**
 * What differs between the types of order. All functions but the first take
 * `(context, transaction, ...)`, and throw an OperationError to refuse.
 *
 * - `prepareRequest(context, input)`: reads outside the transaction. Returns the input with
 *   `sellerId`, and optionally `preloadPaths`, which the transaction reads in one request.
 * - `findReplacedOrderId(request)`: optional; an open order that the new one replaces.
 * - `priceOrder(request)`: returns order fields, at least `{ title, courseId, timeZone, items }`.
 *   An item is `{ id, priceCents, start?, end? }`.
 * - `acquireHolds(order)` and `releaseHolds(order)`: seats, slots, a code use. A released order has
 *   its `failureReason`.
 * - `offerReleasedHolds(order)`: optional; runs after a release, and after a replacement's holds.
 * - `hasWaitlist(order)`: optional; whether others wait for what the order holds.
 * - `authorizeOrder(order)`: for `captureMethod: 'manual'`. Returns when the authorization expires.
 * - `listFulfillmentPaths(order)`: optional, without context; the same for `fulfillOrder`.
 * - `fulfillOrder(order)`: delivers a paid order. Returns its items with their current times.
 * - `revokeItem(order, item, reason)`: takes an item back. Returns the cents to refund, or null if
 *   nothing is left to take back.
 * - `isBatchable`: an optional flag; true if holding and fulfilling run no query, so that concurrent
 *   orders may share a transaction.
 */
export const products = { ticket: ticketProduct, pass: passProduct, room: roomProduct };
