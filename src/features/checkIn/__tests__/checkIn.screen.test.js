import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { createFakeCamera } from '../../../../dev/fakes/device/createFakeCamera.js';
import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  backend,
  pressHardwareBack,
  renderApp,
  screen,
  setDeviceTime,
  userEvent,
  waitUntil,
} from '../../../../test/support/screen/index.js';
import { stopApp } from '../../../../test/support/screen/renderApp.js';
import { scanCode } from '../../../../test/support/screen/scanCode.js';

async function createTicket(course, displayName, options) {
  const buyer = await backend.createUser({ displayName });
  const { tickets } = await backend.createPaidOrder({ course, buyer, ...options });
  return { ...tickets[0], buyer };
}

async function openScanner(course, session = course.sessions[0]) {
  const app = await renderApp({ path: `/scanner/${session.id}`, user: course.leader });
  await screen.findByText('Point at the QR code');
  return app;
}

function waitForTicket({ id }, isExpected) {
  return waitUntil(async () => {
    const ticket = await backend.readDocument(`tickets/${id}`);
    return isExpected(ticket) && ticket;
  });
}

async function readDeviceStorage() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Stops the running app, and returns a function that switches back to its phone. */
async function suspendPhone(app) {
  await stopApp();
  const entries = await readDeviceStorage();
  return async function resumePhone(options) {
    await stopApp();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entries);
    await app.restart(options);
  };
}

test('narrows the list to the searched name', async () => {
  const course = await backend.createImminentCourse();
  const ticket = await createTicket(course, 'Tomás Ortega');
  await createTicket(course, 'Lea Sommer');
  await renderApp({ path: `/attendees/${ticket.sessionId}`, user: course.leader });

  await userEvent.paste(await screen.findByPlaceholderText('Search by name'), 'tomas');

  expect(screen.getByText('Tomás Ortega')).toBeOnTheScreen();
  expect(screen.queryByText('Lea Sommer')).not.toBeOnTheScreen();
});

test('undoes a manual check-in', async () => {
  const course = await backend.createImminentCourse();
  const ticket = await createTicket(course, 'Tomás Ortega');
  await renderApp({ path: `/attendees/${ticket.sessionId}`, user: course.leader });
  await pressButton('Check in Tomás Ortega');
  await waitForTicket(ticket, ({ checkIn }) => checkIn === 'manual');
  await userEvent.press(screen.getByRole('tab', { name: 'Checked in · 1' }));

  await pressButton('Undo check-in of Tomás Ortega');

  await waitForTicket(ticket, ({ checkIn }) => checkIn === 'none');
  expect(screen.getByRole('progressbar', { name: '0 of 1 checked in' })).toBeOnTheScreen();
});

test('keeps a sent check-in while the listener reports an older ticket', async () => {
  const course = await backend.createImminentCourse();
  const ticket = await createTicket(course, 'Tomás Ortega');
  await renderApp({ path: `/attendees/${ticket.sessionId}`, user: course.leader });
  await pressButton('Check in Tomás Ortega');
  await waitForTicket(ticket, ({ checkIn }) => checkIn === 'manual');

  await backend.updateDocument(`tickets/${ticket.id}`, { admissions: [], checkIn: 'none' });
  await createTicket(course, 'Lea Sommer');

  await screen.findByText('Lea Sommer');
  expect(screen.getByRole('progressbar', { name: '1 of 2 checked in' })).toBeOnTheScreen();
});

test('offers manual check-in when the camera is denied', async () => {
  const course = await backend.createImminentCourse();
  const ticket = await createTicket(course, 'Lea Sommer');
  const services = createFakeCamera('denied');
  await renderApp({ path: `/scanner/${ticket.sessionId}`, user: course.leader, services });

  await screen.findByText('No access to the camera');
  await pressButton('Check in by name');

  expect(await screen.findByRole('button', { name: 'Check in Lea Sommer' })).toBeOnTheScreen();
});

test('names the opening time in a scanner that is opened too early', async () => {
  await openScanner(await backend.createPublishedCourse({ schedule: { startDate: '2035-03-06' } }));

  expect(screen.getByText(/^Check-in opens on Tue 6 March.*16:30/)).toBeOnTheScreen();
});

test('reacts once to a code that is held in view', async () => {
  const course = await backend.createImminentCourse();
  const app = await openScanner(course);

  await act(async () => [1, 2, 3].forEach(() => app.services.camera.scanCode('https://menu.test')));

  expect(screen.getByText('Not a ticket')).toBeOnTheScreen();
  expect(app.services.haptics.events).toEqual(['error']);
});

test('closes a scan result on the hardware back button', async () => {
  const app = await openScanner(await backend.createImminentCourse());
  await scanCode(app, 'https://menu.test');

  await pressHardwareBack();

  expect(screen.queryByText('Not a ticket')).not.toBeOnTheScreen();
  expect(screen.getByText('Point at the QR code')).toBeOnTheScreen();
});

test('downloads the list of the next session before it is opened', async () => {
  const course = await backend.createImminentCourse();
  const ticket = await createTicket(course, 'Lea Sommer');
  const app = await renderApp({ path: '/tickets', user: course.leader });
  await waitUntil(async () => String(await readDeviceStorage()).includes(ticket.qrToken));

  await app.restart({ path: `/attendees/${ticket.sessionId}`, isOnline: false });

  expect(await screen.findByRole('button', { name: 'Check in Lea Sommer' })).toBeOnTheScreen();
});

test('cannot verify offline a ticket that was sold after the download', async () => {
  const course = await backend.createImminentCourse();
  const app = await openScanner(course);
  await app.setOnline(false);
  const ticket = await createTicket(course, 'Lea Sommer');

  await scanCode(app, ticket.qrToken);

  expect(await screen.findByText("Can't verify offline")).toBeOnTheScreen();
});

test('refuses the old code of a rescheduled ticket', async () => {
  const course = await backend.createPublishedCourse({ schedule: { weekCount: 2 } });
  const ticket = await createTicket(course, 'Lea Sommer');
  await backend.callOperation(ticket.buyer, 'rescheduleTicket', {
    ticketId: ticket.id,
    sessionId: course.sessions[1].id,
  });
  const app = await openScanner(course);

  await scanCode(app, ticket.qrToken);

  expect(await screen.findByText('Moved to another date')).toBeOnTheScreen();
});

test('two offline phones that scan one ticket leave the earlier check-in and a conflict', async () => {
  const course = await backend.createImminentCourse();
  const ticket = await createTicket(course, 'Lea Sommer');
  const earlierTime = subMinutes(new Date(), 30);
  const laterTime = subMinutes(new Date(), 10);
  const firstPhone = await openScanner(course);
  await firstPhone.setOnline(false);
  setDeviceTime(earlierTime);
  await scanCode(firstPhone, ticket.qrToken);
  const resumeFirstPhone = await suspendPhone(firstPhone);
  const secondPhone = await openScanner(course);
  await secondPhone.setOnline(false);
  setDeviceTime(laterTime);
  await scanCode(secondPhone, ticket.qrToken);

  await secondPhone.setOnline(true);
  await waitForTicket(ticket, ({ checkIn }) => checkIn === 'scanned');
  await resumeFirstPhone({ path: `/attendees/${ticket.sessionId}` });
  const { checkedInAt } = await waitForTicket(ticket, ({ admissions }) => admissions.length === 2);

  expect(checkedInAt.getTime()).toBeLessThan(laterTime.getTime());
  expect(await screen.findByText('Conflict: Lea Sommer')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '1 of 1 checked in' })).toBeOnTheScreen();
});

test('shows an offline scan of a refunded ticket as a conflict, and syncs later scans', async () => {
  const course = await backend.createImminentCourse();
  const refundedTicket = await createTicket(course, 'Lea Sommer');
  const laterTicket = await createTicket(course, 'Jonas Neumann');
  const app = await openScanner(course);
  await app.setOnline(false);
  await backend.refundTicketAsAdmin({ ticket: refundedTicket });
  await scanCode(app, refundedTicket.qrToken);
  await scanCode(app, laterTicket.qrToken);

  await app.restart({ path: `/attendees/${laterTicket.sessionId}` });
  await waitForTicket(laterTicket, ({ checkIn }) => checkIn === 'scanned');

  expect(await screen.findByText(/with a refunded ticket. The refund stands./)).toBeOnTheScreen();
});
