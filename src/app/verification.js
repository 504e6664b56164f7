export { VerificationScreen as default } from '../features/verification/index.js';
