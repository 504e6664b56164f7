export { HostingScreen as default } from '../../features/hosting/index.js';
