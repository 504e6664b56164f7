import { z } from 'zod';

import { anonymizeCourseCopies } from './deletion/anonymizeCourses.js';
import { closeAccount } from './deletion/closeAccount.js';
import { deleteAccount } from './deletion/deleteAccount.js';
import { eraseAccount } from './deletion/eraseAccount.js';
import { previewAccountDeletion } from './deletion/previewAccountDeletion.js';
import { exportAccountData, exportRequestSchema } from './export/exportAccountData.js';

export const operations = {
  exportAccountData: {
    inputSchema: exportRequestSchema,
    access: 'user',
    handler: exportAccountData,
  },
  previewAccountDeletion: {
    inputSchema: z.object({}),
    access: 'user',
    handler: previewAccountDeletion,
  },
  deleteAccount: { inputSchema: z.object({}), access: 'user', handler: deleteAccount },
};

export const jobs = { eraseAccount, anonymizeCourseCopies, closeAccount };
