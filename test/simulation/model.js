import {
  createAdmin,
  createDiscountCode,
  createPass,
  createPublishedCourse,
  createRoom,
  createUser,
  createVerifiedLeader,
} from '../../dev/factories/index.js';

const BUYER_COUNT = 6;

/** Selects an item by a generated number, so that any generated command fits any state. */
export function pickItem(items, choice) {
  return items[choice % items.length];
}

/** Prefers recent items, which are the ones that can still change. */
export function pickRecentItem(items, choice) {
  return pickItem(items.slice(-4), choice);
}

/** Small capacities and odd prices make conflicts and rounding likely. */
export async function addCourse(context, model, choice) {
  const course = await createPublishedCourse(context, {
    leader: pickItem(model.leaders, choice),
    capacity: 2 + (choice % 3),
    priceCents: pickItem([1250, 999, 3333], choice),
    schedule: { weekCount: 3 },
  });
  const pass = await createPass(context, { course, visits: 3, priceCents: 2500, validDays: 20 });
  model.courses.push({ ...course, pass });
}

/** The model holds what the users know: their accounts and what the server has told them. */
export async function createModel(context) {
  const leaders = [await createVerifiedLeader(context), await createVerifiedLeader(context)];
  const instantRoom = await createRoom(context, { hourlyPriceCents: 1999 });
  const model = {
    admin: await createAdmin(context),
    buyers: await Promise.all(Array.from({ length: BUYER_COUNT }, () => createUser(context))),
    leaders,
    rooms: [
      instantRoom,
      await createRoom(context, { studio: instantRoom.studio, bookingMode: 'request' }),
    ],
    discountCode: { code: 'SIM15', percentOff: 15 },
    courses: [],
    orders: [],
    confirmedOrderIds: new Set(),
    webhookRequests: [],
  };
  for (const [index, leader] of leaders.entries()) {
    await createDiscountCode(context, { leader, ...model.discountCode, maxUses: 5 });
    await addCourse(context, model, index);
  }
  return model;
}
