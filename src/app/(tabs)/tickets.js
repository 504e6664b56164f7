export { MyTicketsScreen as default } from '../../features/tickets/index.js';
