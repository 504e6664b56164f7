import { act } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitUntil,
} from '../../../../test/support/screen/index.js';

test('leads from a refunded ticket to sharing its credit note', async () => {
  const course = await backend.createPublishedCourse();
  const { buyer, items } = await backend.createPaidOrder({ course, quantity: 2 });
  await backend.callOperation(buyer, 'cancelTicket', { ticketId: items[0].id });
  await waitUntil(async () => {
    const refunds = await backend.listDocuments('refunds', { status: 'succeeded' });
    return refunds.length === 1;
  });
  const app = await renderApp({ path: '/purchases', user: buyer });

  await userEvent.press(await screen.findByText('Partly refunded'));
  await userEvent.press(await screen.findByText(/^Credit note \d{4}-0002$/));
  await pressButton('Share PDF');

  const file = await waitUntil(() => app.services.fileSharing.sharedItems[0]);
  expect(await backend.downloadPdfText(file)).toMatch(/−€20.00 .* corrects invoice \d{4}-0001/);
});

test('explains an order that a pass covered instead of showing €0.00', async () => {
  const course = await backend.createPublishedCourse();
  const passPurchase = await backend.createPassPurchase({
    pass: await backend.createPass({ course }),
  });
  const { buyer } = passPurchase;
  const order = await backend.createPaidOrder({ course, buyer, passPurchase });

  await renderApp({ path: `/purchases/${order.id}`, user: buyer });

  expect(await screen.findByText(/^Booked with 1 visit from your pass/)).toBeOnTheScreen();
  expect(screen.queryByText('€0.00')).toBeNull();
});

test('loads a PDF again after a failure', async () => {
  const order = await backend.createPaidOrder({ course: await backend.createPublishedCourse() });
  const app = await renderApp({ path: `/invoice/${order.id}`, user: order.buyer });
  await screen.findByTestId('pdf-viewer');

  await act(async () => app.services.pdf.emitError(new Error('status 500')));
  await pressButton('Try again');

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});
