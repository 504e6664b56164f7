import { z } from 'zod';

import { reasonSchema } from '../../src/domain/disputes.js';
import { idSchema } from '../../src/domain/fields.js';
import { reportSchema } from '../../src/domain/reports.js';
import { createReport } from './createReport.js';
import { deleteMessageNotifications } from './deleteMessageNotifications.js';
import { resolveReport } from './resolveReport.js';

export const operations = {
  createReport: { inputSchema: reportSchema, access: 'user', handler: createReport },
  resolveReport: {
    inputSchema: z.object({ reportId: idSchema, shouldRemove: z.boolean(), reason: reasonSchema }),
    access: 'admin',
    handler: resolveReport,
  },
};

export const jobs = { deleteMessageNotifications };
