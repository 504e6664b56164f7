import { addDays } from 'date-fns/addDays';
import QRCode from 'react-native-qrcode-svg';

import {
  backend,
  renderApp,
  screen,
  setDeviceTime,
  userEvent,
  waitUntil,
} from '../support/screen/index.js';
import { scanCode } from '../support/screen/scanCode.js';

async function openAttendees() {
  const course = await backend.createImminentCourse();
  const buyer = await backend.createUser({ displayName: 'Lea Sommer' });
  const [ticket] = (await backend.createPaidOrder({ course, buyer })).tickets;
  const app = await renderApp({ path: `/attendees/${ticket.sessionId}`, user: course.leader });
  await screen.findByText('Lea Sommer');
  return { app, ticket };
}

async function openScanner() {
  await userEvent.press(await screen.findByRole('button', { name: 'Scan tickets' }));
  await screen.findByText('Point at the QR code');
}

function waitForStoredCheckIn(ticket) {
  return waitUntil(async () => {
    const { admissions } = await backend.readDocument(`tickets/${ticket.id}`);
    return admissions;
  });
}

test('check 6: a paid ticket shows its QR code in airplane mode, a week after the purchase', async () => {
  const course = await backend.createPublishedCourse({ schedule: { startsInDays: 10 } });
  const { buyer, tickets } = await backend.createPaidOrder({ course });
  const app = await renderApp({ path: '/tickets', user: buyer });
  await screen.findByText('Show ticket');

  setDeviceTime(addDays(new Date(), 7));
  await app.restart({ path: '/tickets', isOnline: false });
  await userEvent.press(await screen.findByText('Show ticket'));

  expect(await screen.findByRole('img', { name: 'Ticket QR code' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(tickets[0].qrToken);
});

test('check 7: the first scan is accepted, and the second shows "already checked in"', async () => {
  const { app, ticket } = await openAttendees();
  await openScanner();

  await scanCode(app, ticket.qrToken);
  expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  expect(await waitForStoredCheckIn(ticket)).toHaveLength(1);

  await scanCode(app, ticket.qrToken);
  expect(screen.getByText(/^Already checked in at \d\d:\d\d$/)).toBeOnTheScreen();
  expect(app.services.haptics.events).toEqual(['success', 'warning']);
});

test('check 7: both scans are decided offline, and the check-in syncs after a restart', async () => {
  const { app, ticket } = await openAttendees();
  await app.restart({ path: `/attendees/${ticket.sessionId}`, isOnline: false });
  await openScanner();

  await scanCode(app, ticket.qrToken);
  expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  await scanCode(app, ticket.qrToken);
  expect(screen.getByText(/^Already checked in at \d\d:\d\d$/)).toBeOnTheScreen();

  await app.restart({ path: '/tickets' });
  expect(await waitForStoredCheckIn(ticket)).toHaveLength(1);
});
