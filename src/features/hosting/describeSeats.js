/** "6 of 8 booked · 2 on the waitlist". `t` is bound to the hosting namespace. */
export function describeSeats(t, { capacity }, { seatsTaken, waitlistCount, waitlistSeats }) {
  const bookedText = t('seats.booked', { seatsTaken, capacity });
  if (waitlistCount === 0) return bookedText;
  const waitlistKey = waitlistSeats > waitlistCount ? 'seats.waitlistSeats' : 'seats.waitlist';
  return `${bookedText} · ${t(waitlistKey, { waitlistCount, waitlistSeats })}`;
}
