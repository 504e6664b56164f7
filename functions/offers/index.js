import { z } from 'zod';

import { codeTextSchema, discountCodeSchema } from '../../src/domain/discountCodes.js';
import { idSchema } from '../../src/domain/fields.js';
import { passSchema } from '../../src/domain/passes.js';
import { checkDiscountCode } from './checkDiscountCode.js';
import { createDiscountCode, updateDiscountCode } from './discountCodes.js';
import { savePass } from './savePass.js';

export const operations = {
  createDiscountCode: {
    inputSchema: discountCodeSchema,
    access: 'leader',
    handler: createDiscountCode,
  },
  updateDiscountCode: {
    inputSchema: discountCodeSchema,
    access: 'leader',
    handler: updateDiscountCode,
  },
  checkDiscountCode: {
    inputSchema: z.object({ courseId: idSchema, code: codeTextSchema }),
    access: 'user',
    handler: checkDiscountCode,
  },
  savePass: { inputSchema: passSchema, access: 'leader', handler: savePass },
};
