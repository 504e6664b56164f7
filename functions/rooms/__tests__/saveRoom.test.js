import {
  callOperation,
  createRoom,
  createRoomBlock,
  createRoomOrder,
  createStudio,
  createUser,
  createVerifiedProvider,
  editRoom,
} from '../../../dev/factories/index.js';
import { createTestContext, readDocument } from '../../../test/support/createTestContext.js';
import { listBookingStatuses } from './roomFixtures.js';

let context;
let room;

function editStudio(changes) {
  return callOperation(context, room.provider, 'saveStudio', { ...room.studio.input, ...changes });
}

beforeEach(async () => {
  context = createTestContext();
  room = await createRoom(context);
});

describe('saveStudio', () => {
  test("copies a new name to the studio's rooms", async () => {
    await editStudio({ name: 'Hofstudio' });

    expect(await readDocument(context, `rooms/${room.id}`)).toMatchObject({
      studioName: 'Hofstudio',
    });
  });

  test.each([
    ['an unknown city', { city: 'Nirgendwohausen' }, 'address-not-found'],
    ['an address below street precision without a pin', { pin: null }, 'pin-required'],
  ])('rejects %s', async (_, changes, code) => {
    await expect(editStudio(changes)).rejects.toMatchObject({ code });
  });

  test('rejects a new address while a booking is upcoming', async () => {
    await createRoomOrder(context, { room });

    await expect(editStudio({ street: 'Ohlauer Straße 5' })).rejects.toMatchObject({
      code: 'studio-has-bookings',
    });
  });

  test("forbids editing another provider's studio", async () => {
    await expect(createStudio(context, { studioId: room.studioId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('saveRoom', () => {
  test('names the end of a reversed opening range', async () => {
    const weeklyHours = [{ weekday: 1, start: '18:00', end: '09:00' }];

    await expect(editRoom(context, room, { weeklyHours })).rejects.toMatchObject({
      code: 'hours-reversed',
      details: { field: 'weeklyHours.0.end' },
    });
  });

  test('names the start of an overlapping opening range', async () => {
    const weeklyHours = [
      { weekday: 1, start: '09:00', end: '13:00' },
      { weekday: 2, start: '09:00', end: '13:00' },
      { weekday: 1, start: '12:00', end: '18:00' },
    ];

    await expect(editRoom(context, room, { weeklyHours })).rejects.toMatchObject({
      code: 'hours-overlap',
      details: { field: 'weeklyHours.2.start' },
    });
  });

  test.each([
    [false, 'fulfilled'],
    [true, 'rejected'],
  ])('with active %s by an unverified provider is %s', async (active, status) => {
    const provider = await createUser(context, { roles: ['provider'] });

    const [result] = await Promise.allSettled([createRoom(context, { provider, active })]);

    expect(result.status).toBe(status);
  });

  test("forbids editing another provider's room", async () => {
    const provider = await createVerifiedProvider(context);

    await expect(editRoom(context, { ...room, provider }, {})).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('keeps a confirmed booking on a date that is blocked later', async () => {
    const order = await createRoomOrder(context, { room });

    await editRoom(context, room, { blockedDates: ['2027-03-04'], active: false });

    expect(await listBookingStatuses(context, order)).toEqual(['confirmed']);
  });
});

describe('blockRoomHours', () => {
  const hours = { date: '2027-03-04', start: '19:00', end: '00:00' };

  test('rejects hours that overlap a booking', async () => {
    await createRoomOrder(context, { room });

    await expect(createRoomBlock(context, { room, ...hours })).rejects.toMatchObject({
      code: 'block-overlaps',
    });
  });

  test('rejects hours that have passed', async () => {
    await expect(
      createRoomBlock(context, { room, ...hours, date: '2027-02-28' }),
    ).rejects.toMatchObject({ code: 'block-in-past' });
  });

  test('makes the hours bookable again once unblocked', async () => {
    const block = await createRoomBlock(context, { room, ...hours });

    await callOperation(context, room.provider, 'unblockRoomHours', { blockId: block.id });

    expect(await createRoomOrder(context, { room })).toMatchObject({ status: 'paid' });
  });
});
