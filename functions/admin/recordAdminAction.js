import { randomUUID } from 'node:crypto';

/** Adds an entry to the audit log, in the transaction of the action itself. */
export function recordAdminAction(
  context,
  transaction,
  { action, targetPath, reason = null, details = {} },
) {
  transaction.set(`auditLog/${randomUUID()}`, {
    adminId: context.userId,
    adminName: context.user.displayName,
    action,
    targetPath,
    reason,
    details,
    createdAt: context.clock.now(),
  });
}
