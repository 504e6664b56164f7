import { act } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import { enterText } from '../../../../test/support/screen/editorSteps.js';
import { backend, renderApp, screen, userEvent } from '../../../../test/support/screen/index.js';

const IBAN = 'de89 3704 0044 0532 0130 00';

async function openVerification(submittedDetails) {
  const user = await backend.createUser({ roles: ['leader'] });
  if (submittedDetails) await backend.submitVerification(user, submittedDetails);
  return { user, app: await renderApp({ path: '/verification', user }) };
}

async function completeIdentityStep(app, legalName) {
  await enterText('Legal name', legalName);
  await pressButton('Date of birth');
  await act(() => app.services.datePicker.pickDate(new Date(1990, 4, 17)));
  await pressButton('Done');
  await pressButton('Continue');
}

async function skipToPayoutStep() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
}

async function submitNewVerification(
  app,
  { legalName = 'Lena Hoffmann', postcode = '10999' } = {},
) {
  await completeIdentityStep(app, legalName);
  await enterText('Street and number', 'Oranienstraße 25');
  await enterText('Postcode', postcode);
  await pressButton('Continue');
  await enterText('Tax number or VAT ID', 'DE136695976');
  await userEvent.press(screen.getByRole('radio', { name: /^Small business/ }));
  await pressButton('Continue');
  await enterText('IBAN', IBAN);
  await pressButton('Submit for verification');
}

test('shows a rejection that arrives while the status is pending', async () => {
  const { user, app } = await openVerification();
  await submitNewVerification(app, { legalName: 'Lena Pending' });
  await screen.findByRole('heading', { name: "We're checking your details" });
  const { paymentAccountId: accountId } = await backend.readDocument(`users/${user.id}`);

  await backend.callPaymentGateway('decideOnboarding', {
    accountId,
    status: 'rejected',
    reason: 'The ID has expired.',
  });
  await backend.deliverWebhooks();

  expect(await screen.findByText('The ID has expired.')).toBeOnTheScreen();
});

test('verifies a rejected seller who resubmits the prefilled form with a new name', async () => {
  const { user } = await openVerification({ legalName: 'Lena Reject' });
  await screen.findByText('Ending in 3000');

  await pressButton('Correct and resubmit');
  await enterText('Legal name', 'Lena Hoffmann');
  await skipToPayoutStep();
  await enterText('IBAN', IBAN);
  await pressButton('Submit for verification');

  expect(await screen.findByRole('heading', { name: "You're verified" })).toBeOnTheScreen();
  expect(await backend.readDocument(`verifications/${user.id}`)).toMatchObject({
    legalName: 'Lena Hoffmann',
    taxNumber: '14/123/45678',
    vatPercent: 19,
  });
});

test('lets a verified seller change the payout account', async () => {
  await openVerification({ legalName: 'Lena Hoffmann' });
  await pressButton('Update details');
  await screen.findByText(/sales and payouts pause/);
  await pressButton('Continue');

  await skipToPayoutStep();
  await enterText('IBAN', 'DE02120300000000202051');
  await pressButton('Submit for verification');

  expect(await screen.findByText('Ending in 2051')).toBeOnTheScreen();
});

test('returns to the address step when the server finds no such address', async () => {
  const { app } = await openVerification();

  await submitNewVerification(app, { postcode: '80331' });

  expect(await screen.findByText(/^Address not found/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Oranienstraße 25');
});

test('stays on a step with a missing field', async () => {
  await openVerification();

  await pressButton('Continue');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Who gets paid?' })).toBeOnTheScreen();
});

test('restores the draft after a restart', async () => {
  const { app } = await openVerification();
  await completeIdentityStep(app, 'Lena Hoffmann');

  await app.restart({ path: '/verification' });

  expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('Lena Hoffmann');
});
