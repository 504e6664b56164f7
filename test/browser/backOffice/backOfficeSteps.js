import { readQuery } from '../../../functions/firestore/documents.js';
import { waitUntil } from '../../support/browser.js';

export async function readRowTitles(page) {
  await page.getByRole('main').locator('table, .empty-state[role=status]').waitFor();
  const texts = await page.getByRole('rowheader').allInnerTexts();
  return texts.map((text) => text.split('\n')[0]);
}

export async function confirmOperation(page, { label, amount, reason, confirmLabel }) {
  await page.getByRole('button', { name: label, exact: true }).click();
  const dialog = page.getByRole('dialog');
  if (amount) await dialog.getByLabel('Amount').fill(amount);
  if (reason) await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: confirmLabel }).click();
  await dialog.waitFor({ state: 'hidden' });
}

export function waitForSucceededRefund(context, order) {
  const query = context.db.collection('refunds').where('orderId', '==', order.id);
  return waitUntil(
    async () => (await readQuery(query)).find(({ status }) => status === 'succeeded'),
    { timeoutMs: 90_000 },
  );
}
