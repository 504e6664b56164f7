import { unconfiguredPaymentSheet } from '../unconfiguredPaymentSheet.js';

test('refuses a payment with payments-unavailable', async () => {
  const result = unconfiguredPaymentSheet.present({ clientSecret: 'secret', amountCents: 1800 });

  await expect(result).rejects.toMatchObject({ code: 'payments-unavailable' });
});
