import { randomUUID } from 'node:crypto';

import { calculatePayout } from '../../src/domain/pricing.js';

const ONBOARDING = {
  legalName: 'Mara Keller',
  dateOfBirth: '1988-04-12',
  address: { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' },
  businessType: 'individual',
  taxNumber: '14/123/45678',
  vatMode: 'rate',
  vatPercent: 19,
  iban: 'DE89370400440532013000',
};

function createKeys() {
  return { reference: randomUUID(), idempotencyKey: randomUUID() };
}

/**
 * The tests that every PaymentGateway must pass. `createFixture()` returns `{ gateway, sandbox }`;
 * the sandbox acts as the buyer and the bank, as docs/gateways.md describes.
 */
export function describePaymentGatewayContract(name, createFixture) {
  describe(`PaymentGateway contract: ${name}`, () => {
    let gateway;
    let sandbox;

    beforeEach(async () => {
      ({ gateway, sandbox } = await createFixture());
    });

    function createPayment(overrides) {
      const defaults = { amountCents: 2000, captureMethod: 'automatic', ...createKeys() };
      return gateway.createPayment({ ...defaults, ...overrides });
    }

    async function createConfirmedPayment(overrides) {
      const { id, clientSecret } = await createPayment(overrides);
      await sandbox.confirmPayment({ clientSecret, outcome: 'success' });
      return gateway.getPayment({ paymentId: id });
    }

    const refundPayment = (payment, amountCents, keys = createKeys()) =>
      gateway.refund({ paymentId: payment.id, amountCents, ...keys });

    test('returns the same payment for a repeated idempotencyKey', async () => {
      const keys = createKeys();
      const { id, clientSecret } = await createPayment(keys);

      expect(await createPayment(keys)).toMatchObject({ id, clientSecret, status: 'open' });
    });

    test('reports the processing of its fee schedule on a succeeded payment', async () => {
      const { processingCents } = calculatePayout(2000, await gateway.getFeeSchedule());

      expect(await createConfirmedPayment()).toMatchObject({
        status: 'succeeded',
        processingCents,
      });
    });

    test('keeps a declined payment open', async () => {
      const { id, clientSecret } = await createPayment();

      await sandbox.confirmPayment({ clientSecret, outcome: 'card-declined' });

      expect((await gateway.getPayment({ paymentId: id })).status).toBe('open');
    });

    test('only authorizes a payment with captureMethod manual', async () => {
      expect((await createConfirmedPayment({ captureMethod: 'manual' })).status).toBe('authorized');
    });

    test.each([
      ['capturePayment', 'succeeded'],
      ['cancelPayment', 'cancelled'],
    ])('%s makes an authorized payment %s', async (methodName, expectedStatus) => {
      const { id } = await createConfirmedPayment({ captureMethod: 'manual' });

      const payment = await gateway[methodName]({ paymentId: id, idempotencyKey: randomUUID() });

      expect(payment.status).toBe(expectedStatus);
    });

    test('returns a succeeded payment unchanged from cancelPayment', async () => {
      const { id } = await createConfirmedPayment();

      const payment = await gateway.cancelPayment({ paymentId: id, idempotencyKey: randomUUID() });

      expect(payment.status).toBe('succeeded');
    });

    test('returns the same refund for a repeated idempotencyKey', async () => {
      const payment = await createConfirmedPayment();
      const keys = createKeys();
      const { id } = await refundPayment(payment, 2000, keys);

      expect(await refundPayment(payment, 2000, keys)).toMatchObject({ id, failureReason: null });
    });

    test('finds a refund by its id', async () => {
      const { id } = await refundPayment(await createConfirmedPayment(), 500);

      expect(await gateway.getRefund({ refundId: id })).toMatchObject({ id, amountCents: 500 });
    });

    test('fails a refund that exceeds the rest of the payment', async () => {
      const payment = await createConfirmedPayment();
      await refundPayment(payment, 1500);

      expect((await refundPayment(payment, 501)).status).toBe('failed');
    });

    test('fails a refund of a charged-back payment with the reason charged-back', async () => {
      const payment = await createConfirmedPayment();
      await sandbox.createChargeback({ paymentId: payment.id });

      expect(await refundPayment(payment, 500)).toMatchObject({
        status: 'failed',
        failureReason: 'charged-back',
      });
    });

    test("reports an onboarding's rejection with its reason", async () => {
      const { accountId } = await gateway.createOnboarding({ ...ONBOARDING, ...createKeys() });

      await sandbox.decideOnboarding({ accountId, status: 'rejected' });

      const onboarding = await gateway.getOnboarding({ accountId });
      expect(onboarding.status).toBe('rejected');
      expect(onboarding).toHaveProperty('reason');
    });

    test('creates one payout for a repeated idempotencyKey', async () => {
      const { accountId } = await gateway.createOnboarding({ ...ONBOARDING, ...createKeys() });
      await sandbox.decideOnboarding({ accountId, status: 'verified' });
      const input = { accountId, amountCents: 1745, ...createKeys() };
      const { id } = await gateway.createPayout(input);

      const repeatedPayout = await gateway.createPayout(input);

      expect(await gateway.getPayout({ payoutId: repeatedPayout.id })).toMatchObject({
        id,
        amountCents: 1745,
      });
    });

    test('parses a signed payment event to its type and reference', async () => {
      const keys = createKeys();
      await createConfirmedPayment(keys);

      const requests = await sandbox.takeWebhookRequests();

      expect(await Promise.all(requests.map(gateway.parseWebhookEvent))).toContainEqual(
        expect.objectContaining({ type: 'payment.updated', reference: keys.reference }),
      );
    });

    test('returns null for an event whose body was changed', async () => {
      await createConfirmedPayment();
      const [{ rawBody, headers }] = await sandbox.takeWebhookRequests();

      expect(await gateway.parseWebhookEvent({ rawBody: `${rawBody} `, headers })).toBeNull();
    });
  });
}
