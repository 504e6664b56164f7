import { findCodeRejection } from '../../src/domain/discountCodes.js';
import { OperationError } from '../../src/domain/errors.js';
import { deriveId } from '../firestore/ids.js';
import { runSellerTransaction, runTransaction } from '../firestore/transactions.js';
import { checkHourlyLimit, incrementHourlyCounter } from '../rateLimit.js';

/** The id derives from the leader and the code, which makes a code unique per leader. */
function getCodePath(leaderId, code) {
  return `discountCodes/${deriveId('code', leaderId, code)}`;
}

export async function createDiscountCode(context, input) {
  const { userId, clock } = context;
  await runSellerTransaction(context, userId, async (transaction) => {
    const path = getCodePath(userId, input.code);
    if (await transaction.get(path)) {
      throw new OperationError('code-exists', `leaderId ${userId} already has code ${input.code}`, {
        field: 'code',
      });
    }
    transaction.set(path, { ...input, leaderId: userId, uses: 0, createdAt: clock.now() });
  });
}

export async function updateDiscountCode(context, input) {
  await runSellerTransaction(context, context.userId, async (transaction) => {
    const path = getCodePath(context.userId, input.code);
    const { uses } = await transaction.require(path);
    if (input.maxUses !== null && input.maxUses < uses) {
      throw new OperationError('too-small', `maxUses ${input.maxUses} is below uses ${uses}`, {
        field: 'maxUses',
        limit: uses,
      });
    }
    transaction.update(path, input);
  });
}

/** Looks up what a buyer typed. Each unknown code counts towards the buyer's hourly limit. */
export async function findDiscountCode(context, { leaderId, code }) {
  const discountCode = await runTransaction(context, async (transaction) => {
    await checkHourlyLimit(context, transaction, 'wrongCodes');
    const document = await transaction.get(getCodePath(leaderId, code));
    if (!document) await incrementHourlyCounter(context, transaction, 'wrongCodes');
    return document;
  });
  if (!discountCode) {
    throw new OperationError('code-not-found', `leaderId ${leaderId} has no such code`, {
      field: 'code',
    });
  }
  return discountCode;
}

export function assertCodeUsable({ clock }, discountCode, timeZone) {
  const code = findCodeRejection(discountCode, { now: clock.now(), timeZone });
  if (code) throw new OperationError(code, `codeId ${discountCode.id}: ${code}`, { field: 'code' });
}
