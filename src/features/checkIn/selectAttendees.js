import { toSearchWords } from '../../domain/keywords.js';

const nameCollator = new Intl.Collator();

function compareAttendees(first, second) {
  return (
    nameCollator.compare(first.holderName, second.holderName) ||
    first.createdAt - second.createdAt ||
    first.seatNumber - second.seatNumber
  );
}

function matchesSearch({ holderName }, searchText) {
  const name = toSearchWords(holderName).join(' ');
  return toSearchWords(searchText).every((word) => name.includes(word));
}

/** Returns the rows of `tab` by name. A search covers both tabs and ignores accents and word order. */
export function selectAttendees(tickets, { tab, searchText }) {
  const isSelected = searchText.trim()
    ? (ticket) => matchesSearch(ticket, searchText)
    : ({ checkIn }) => (checkIn === 'none') === (tab === 'expected');
  return tickets.filter(isSelected).sort(compareAttendees);
}
