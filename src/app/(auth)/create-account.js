export { CreateAccountScreen as default } from '../../features/auth/index.js';
