import { profileSchema } from '../../src/domain/profile.js';
import { verificationSchema } from '../../src/domain/verification.js';
import { saveProfile } from './saveProfile.js';
import { submitVerification } from './submitVerification.js';
import { pollVerification, syncVerification } from './syncVerification.js';

export const operations = {
  saveProfile: { inputSchema: profileSchema, access: 'account', handler: saveProfile },
  submitVerification: {
    inputSchema: verificationSchema,
    access: 'seller',
    handler: submitVerification,
  },
};

export const jobs = { pollVerification };

export const webhookHandlers = {
  'onboarding.updated': (context, event) => syncVerification(context, event.reference),
};
