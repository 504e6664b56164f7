export { RequireSeller } from './RequireSeller.js';
export { VerificationBadge } from './VerificationBadge.js';
export { VerificationNotice } from './VerificationNotice.js';
export { VerificationScreen } from './VerificationScreen.js';
