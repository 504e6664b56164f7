import { z } from 'zod';

import { anonymizeCourseCopies } from './deletion/anonymizeCourses.js';
import { closeAccount } from './deletion/closeAccount.js';
import { deleteAccount } from './deletion/deleteAccount.js';
import { eraseAccount } from './deletion/eraseAccount.js';
import { previewAccountDeletion } from './deletion/previewAccountDeletion.js';
import { exportAccountData, exportRequestSchema } from './export/exportAccountData.js';

// An account that never completed Profile setup has the same rights to its data.
export const operations = {
  exportAccountData: {
    inputSchema: exportRequestSchema,
    access: 'account',
    handler: exportAccountData,
  },
  previewAccountDeletion: {
    inputSchema: z.object({}),
    access: 'account',
    handler: previewAccountDeletion,
  },
  deleteAccount: { inputSchema: z.object({}), access: 'account', handler: deleteAccount },
};

export const jobs = { eraseAccount, anonymizeCourseCopies, closeAccount };
