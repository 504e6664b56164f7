import { backend, renderApp, screen, userEvent } from '../support/screen/index.js';

test("check 12: a paid order has an invoice PDF with the next number in the leader's Finance", async () => {
  const course = await backend.createPublishedCourse({ priceCents: 3000 });
  const firstOrder = await backend.createPaidOrder({ course });
  const buyer = await backend.createUser({ displayName: 'Aylin Becker' });
  await backend.createPaidOrder({ course, buyer });
  const expectedNumber = `${firstOrder.invoiceNumber.slice(0, 4)}-0002`;
  const app = await renderApp({ path: '/finance', user: course.leader });

  await userEvent.press(await screen.findByRole('tab', { name: 'Invoices' }));
  await userEvent.press(await screen.findByText(expectedNumber));
  await screen.findByRole('heading', { name: expectedNumber });

  const text = await backend.downloadPdfText(app.services.pdf.getSource());
  expect(text).toContain(`Billed to Aylin Becker Number ${expectedNumber}`);
  expect(text).toContain('Net amount €25.21 VAT 19% €4.79 Total €30.00');
});
