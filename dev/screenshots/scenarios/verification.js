const path = '/verification';

function arrangeSeller(legalName, profileChanges) {
  return async ({ context, factories }) => {
    const user = await factories.createUser(context, { roles: ['leader'] });
    if (legalName) await factories.submitVerification(context, user, { legalName });
    if (profileChanges) await context.db.doc(`users/${user.id}`).update(profileChanges);
    return { login: user };
  };
}

async function openStep(page, stepIndex) {
  await page.getByText(/3000$/).waitFor();
  await page.getByRole('button', { name: /resubmit|neu senden/ }).click();
  for (let index = 0; index < stepIndex; index += 1) {
    await page.getByRole('button', { name: /^(Continue|Weiter)$/ }).click();
  }
}

const arrangeRejection = arrangeSeller('Lena Reject');
const SUSPENSION = {
  verificationStatus: 'suspended',
  verificationReason: 'Several participants reported sessions that did not take place.',
};

export default [
  { name: 'identity', path, arrange: arrangeSeller() },
  { name: 'identity-offline', path, arrange: arrangeSeller(), state: 'offline' },
  { name: 'address', path, arrange: arrangeRejection, steps: ({ page }) => openStep(page, 1) },
  { name: 'tax', path, arrange: arrangeRejection, steps: ({ page }) => openStep(page, 2) },
  {
    name: 'payout-invalid',
    path,
    arrange: arrangeRejection,
    async steps({ page }) {
      await openStep(page, 3);
      await page.getByLabel('IBAN').fill('DE89 3704 0044 0532 0130 01');
      await page.keyboard.press('Enter');
    },
  },
  { name: 'pending', path, arrange: arrangeSeller('Lena Pending') },
  { name: 'rejected', path, arrange: arrangeRejection },
  { name: 'suspended', path, arrange: arrangeSeller('Lena Hoffmann', SUSPENSION) },
  { name: 'verified', path, login: 'leader' },
  { name: 'loading', path, login: 'leader', state: 'loading' },
  { name: 'error', path, login: 'leader', state: 'error' },
  { name: 'missing-role', path, login: 'participant' },
];
