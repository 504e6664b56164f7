import {
  callOperation,
  createAccount,
  createAdmin,
  createPublishedCourse,
  createUser,
  deliverWebhooks,
  runDueJobs,
  submitVerification,
  uploadPlainPhoto,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

const PROFILE = { displayName: 'Mia', city: 'Berlin', photoId: null, roles: [], language: 'en' };

function readUser(user) {
  return readDocument(context, `users/${user.id}`);
}

async function decideOnboarding(user, status) {
  const { paymentAccountId } = await readUser(user);
  await context.paymentGateway.decideOnboarding({ accountId: paymentAccountId, status });
  await deliverWebhooks(context);
}

describe('saveProfile', () => {
  test('refuses the admin role', async () => {
    await expect(createUser(context, { roles: ['admin'] })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test("keeps an admin's role", async () => {
    const admin = await createAdmin(context);

    await callOperation(context, admin, 'saveProfile', PROFILE);

    expect((await readUser(admin)).roles).toEqual(['admin']);
  });

  test('stores a name that ends in half an emoji', async () => {
    const user = await createUser(context, { displayName: 'Mia \ud83d' });

    expect((await readUser(user)).displayName).toBe('Mia \ufffd');
  });

  test('stores appleSub from the ID token', async () => {
    const token = { firebase: { identities: { 'apple.com': ['000123.abc'] } } };
    const account = { ...(await createAccount(context)), token };

    await callOperation(context, account, 'saveProfile', PROFILE);

    expect((await readUser(account)).appleSub).toBe('000123.abc');
  });

  test('deletes the photo that a new one replaces', async () => {
    const user = await createUser(context);
    const oldPhoto = await uploadPlainPhoto(context, user);
    const newPhoto = await uploadPlainPhoto(context, user);
    await callOperation(context, user, 'saveProfile', { ...PROFILE, photoId: oldPhoto.id });

    await callOperation(context, user, 'saveProfile', { ...PROFILE, photoId: newPhoto.id });
    await runDueJobs(context);

    expect(await listDocuments(context, 'photos')).toMatchObject([{ id: newPhoto.id }]);
  });
});

describe('submitVerification', () => {
  let leader;

  beforeEach(async () => {
    leader = await createUser(context, { roles: ['leader'] });
  });

  test('accepts an IBAN with spaces in lower case and stores only its last four digits', async () => {
    await submitVerification(context, leader, { iban: 'de89 3704 0044 0532 0130 00' });

    const verification = await readDocument(context, `verifications/${leader.id}`);
    expect(verification.ibanLast4).toBe('3000');
    expect(JSON.stringify(verification)).not.toContain('37040044');
  });

  test('refuses an IBAN with a wrong checksum', async () => {
    await expect(
      submitVerification(context, leader, { iban: 'DE88370400440532013000' }),
    ).rejects.toMatchObject({ code: 'invalid-iban', details: { field: 'iban' } });
  });

  test('refuses a seller under 18', async () => {
    await expect(
      submitVerification(context, leader, { dateOfBirth: '2009-03-02' }),
    ).rejects.toMatchObject({ code: 'under-age' });
  });

  test("takes the status from the gateway's webhook", async () => {
    await submitVerification(context, leader, { legalName: 'Mia Pending' });

    await decideOnboarding(leader, 'verified');

    expect((await readUser(leader)).verificationStatus).toBe('verified');
  });

  test('stays pending when the gateway asks for a review', async () => {
    await submitVerification(context, leader, { legalName: 'Mia Review' });

    expect((await readUser(leader)).verificationStatus).toBe('pending');
  });

  test('allows a resubmission after a rejection', async () => {
    await submitVerification(context, leader, { legalName: 'Mia Reject' });

    await submitVerification(context, leader);

    expect(await readUser(leader)).toMatchObject({
      verificationStatus: 'verified',
      verificationReason: null,
    });
  });

  test('lets a verified seller change the payout account', async () => {
    await submitVerification(context, leader);

    await submitVerification(context, leader, { iban: 'DE02120300000000202051' });

    expect(await readDocument(context, `verifications/${leader.id}`)).toMatchObject({
      status: 'verified',
      ibanLast4: '2051',
    });
  });

  test('unlists the courses of a leader whom the gateway rejects later', async () => {
    await submitVerification(context, leader);
    await createPublishedCourse(context, { leader });

    await decideOnboarding(leader, 'rejected');
    await runDueJobs(context);

    expect(await listDocuments(context, 'sessionListings')).toEqual([]);
  });
});
