export { AuthStack as default } from '../../features/auth/index.js';
