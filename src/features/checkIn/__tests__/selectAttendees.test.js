import { selectAttendees } from '../selectAttendees.js';

const TICKETS = [
  { holderName: 'Jürgen Weiß', checkIn: 'scanned' },
  { holderName: 'Lea Sommer', checkIn: 'none' },
  { holderName: 'Aylin Becker', checkIn: 'none' },
];

function selectNames(searchText) {
  const rows = selectAttendees(TICKETS, { tab: 'expected', searchText });
  return rows.map(({ holderName }) => holderName);
}

test('sorts the rows of the tab by name', () => {
  expect(selectNames('')).toEqual(['Aylin Becker', 'Lea Sommer']);
});

test.each(['jurgen', 'Juergen', 'WEISS', 'weiß jü'])(
  'finds Jürgen Weiß on the other tab by "%s"',
  (searchText) => {
    expect(selectNames(searchText)).toEqual(['Jürgen Weiß']);
  },
);
