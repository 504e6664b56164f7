import { z } from 'zod';

import { MAX_ADMISSIONS_PER_TICKET } from '../../src/domain/checkIn.js';
import {
  createIdListSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../src/domain/fields.js';
import { checkInTicket, undoCheckIn } from './admissions.js';
import { verifyTicket } from './verifyTicket.js';

const MAX_QR_TOKEN_LENGTH = 200;

// Ownership of the session is the only requirement: sold tickets stay valid after a role is lost.
export const operations = {
  checkInTicket: {
    inputSchema: z.object({
      admissionId: idSchema,
      ticketId: idSchema,
      sessionId: idSchema,
      method: z.enum(['scanned', 'manual']),
      admittedAt: instantSchema,
    }),
    access: 'user',
    handler: checkInTicket,
  },
  undoCheckIn: {
    inputSchema: z.object({
      ticketId: idSchema,
      admissionIds: createIdListSchema(MAX_ADMISSIONS_PER_TICKET),
    }),
    access: 'user',
    handler: undoCheckIn,
  },
  verifyTicket: {
    inputSchema: z.object({ sessionId: idSchema, qrToken: createTextSchema(MAX_QR_TOKEN_LENGTH) }),
    access: 'user',
    handler: verifyTicket,
  },
};
