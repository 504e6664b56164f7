import { subMinutes } from 'date-fns/subMinutes';

import { checkInTicket } from '../factories/index.js';

// The fourth seat of an order is a no-show.
const MAX_ATTENDING_SEATS = 3;

export async function seedCheckIns(context, { pastOrders }) {
  await Promise.all(
    pastOrders.flatMap(({ tickets }, orderIndex) =>
      tickets.slice(0, MAX_ATTENDING_SEATS).map((ticket) =>
        checkInTicket(context, {
          ticket,
          admittedAt: subMinutes(ticket.start, 2 + (orderIndex % 10)),
        }),
      ),
    ),
  );
}
