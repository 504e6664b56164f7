export { WaitlistScreen as default } from '../../features/waitlist/index.js';
