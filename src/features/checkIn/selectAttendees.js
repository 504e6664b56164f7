function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

const nameCollator = new Intl.Collator();

function compareAttendees(first, second) {
  return (
    nameCollator.compare(first.holderName, second.holderName) ||
    first.createdAt - second.createdAt ||
    first.seatNumber - second.seatNumber
  );
}

/** Returns the rows of `tab` by name. A search covers both tabs and ignores case and accents. */
export function selectAttendees(tickets, { tab, searchText }) {
  const searchTerm = normalizeName(searchText);
  const isSelected = searchTerm
    ? ({ holderName }) => normalizeName(holderName).includes(searchTerm)
    : ({ checkIn }) => (checkIn === 'none') === (tab === 'expected');
  return tickets.filter(isSelected).sort(compareAttendees);
}
