import { z } from 'zod';

import { idSchema } from '../../src/domain/fields.js';
import { quantitySchema } from '../../src/domain/orders.js';
import { expireWaitlistOffers } from './expireWaitlistOffers.js';
import { joinWaitlist } from './joinWaitlist.js';
import { leaveWaitlist } from './leaveWaitlist.js';

export const operations = {
  joinWaitlist: {
    inputSchema: z.object({ sessionId: idSchema, quantity: quantitySchema }),
    access: 'user',
    handler: joinWaitlist,
  },
  leaveWaitlist: {
    inputSchema: z.object({ sessionId: idSchema }),
    access: 'user',
    handler: leaveWaitlist,
  },
};

export const scheduledTasks = { expireWaitlistOffers };
