export function describeSeat(t, { passPurchaseId, seatNumber, seatCount }) {
  const kind = passPurchaseId ? 'pass' : 'ticket';
  return t(`seat.${kind}.${seatCount > 1 ? 'numbered' : 'single'}`, { seatNumber, seatCount });
}
