import { countListedSeats } from './listings.js';

/** Adds `seatCount`, which may be negative, to a session's `seatsTaken` and updates its listing. */
export async function changeSeatsTaken(transaction, sessionId, seatCount) {
  const session = await transaction.require(`sessions/${sessionId}`);
  const course = await transaction.require(`courses/${session.courseId}`);
  const seatsTaken = session.seatsTaken + seatCount;
  transaction.update(`sessions/${sessionId}`, { seatsTaken });

  const seatsLeft = countListedSeats(course, { seatsTaken });
  const listingPath = `sessionListings/${sessionId}`;
  if (seatsLeft !== countListedSeats(course, session) && (await transaction.get(listingPath))) {
    transaction.update(listingPath, { seatsLeft });
  }
}
