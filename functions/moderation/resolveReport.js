import { OperationError } from '../../src/domain/errors.js';
import { recordAdminAction } from '../admin/recordAdminAction.js';
import { requireDocument } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { REPORT_TARGETS } from './targets/index.js';

// Bounds the transaction. Further reports of the same target stay open for an admin.
const MAX_RELATED_REPORTS = 100;

async function removeTarget(context, transaction, report, reason) {
  const { collectionName, getAppPath, removeContent } = REPORT_TARGETS[report.targetType];
  const document = await transaction.get(`${collectionName}/${report.targetId}`);
  if (!document || document.isRemoved) return;
  await removeContent(context, transaction, document);
  enqueueNotification(context, transaction, {
    userId: report.authorId,
    type: `${report.targetType}-removed`,
    params: { title: report.snapshot.title, reason },
    path: getAppPath(document),
  });
}

function readOpenReports({ db }, transaction, { targetType, targetId }) {
  return transaction.query(
    db
      .collection('reports')
      .where('targetType', '==', targetType)
      .where('targetId', '==', targetId)
      .where('status', '==', 'open')
      .limit(MAX_RELATED_REPORTS),
  );
}

/** A removal also closes the other open reports of the same content. The author reads `reason`. */
export async function resolveReport(context, { reportId, shouldRemove, reason }) {
  const targetPath = `reports/${reportId}`;
  const { authorId } = await requireDocument(context, targetPath);
  await runSellerTransaction(context, authorId, async (transaction) => {
    const report = await transaction.require(targetPath);
    if (report.status !== 'open') {
      throw new OperationError(
        'report-resolved',
        `reportId ${reportId} has status ${report.status}`,
      );
    }
    const status = shouldRemove ? 'removed' : 'dismissed';
    const relatedReports = shouldRemove ? await readOpenReports(context, transaction, report) : [];
    if (shouldRemove) await removeTarget(context, transaction, report, reason);
    const resolvedReports = [report, ...relatedReports];
    for (const { id } of resolvedReports) {
      transaction.update(`reports/${id}`, {
        status,
        resolution: reason,
        resolvedAt: context.clock.now(),
      });
    }
    const photoIds = [...new Set(resolvedReports.flatMap(({ snapshot }) => snapshot.photos))];
    if (photoIds.length > 0) enqueueJob(context, transaction, 'deleteUnusedPhotos', { photoIds });
    recordAdminAction(context, transaction, {
      action: `report-${status}`,
      targetPath,
      reason,
      details: { targetType: report.targetType, targetId: report.targetId },
    });
  });
}
