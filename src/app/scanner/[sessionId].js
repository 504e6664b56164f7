export { ScannerScreen as default } from '../../features/checkIn/index.js';
