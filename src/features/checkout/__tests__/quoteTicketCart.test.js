import { quoteTicketCart } from '../quoteTicketCart.js';

const NOW = new Date('2027-05-30T10:00:00Z');
const SESSION = {
  id: 'june-1',
  status: 'scheduled',
  start: new Date('2027-06-01T16:00:00Z'),
  seatsTaken: 0,
};
const PASS_PURCHASE = {
  id: 'pass-1',
  courseId: 'wheel',
  status: 'active',
  visitsLeft: 2,
  expiresAt: new Date('2027-06-30T21:59:59Z'),
};
const OFFER = {
  sessionId: 'june-1',
  status: 'offered',
  heldSeats: 2,
  offerExpiresAt: new Date('2027-05-30T11:00:00Z'),
};

function createQuote({ cart, session, holds, passPurchases = [] } = {}) {
  return quoteTicketCart({
    cart: { sessionIds: ['june-1'], quantity: 1, discount: null, usesPass: true, ...cart },
    course: { id: 'wheel', status: 'published', capacity: 4, priceCents: 2000 },
    sessions: [{ ...SESSION, ...session }],
    passPurchases,
    tickets: [],
    holds: { pendingOrder: null, waitlistEntries: [], ...holds },
    now: NOW,
  });
}

describe('seats', () => {
  test('blocks a sold-out session', () => {
    expect(createQuote({ session: { seatsTaken: 4 } }).blocker.code).toBe('dates-unavailable');
  });

  test('blocks a session that has started', () => {
    expect(createQuote({ session: { start: NOW } }).blocker.code).toBe('dates-unavailable');
  });

  test('blocks a quantity above the free seats', () => {
    const quote = createQuote({ cart: { quantity: 3 }, session: { seatsTaken: 2 } });

    expect(quote.blocker).toEqual({ code: 'too-few-seats', details: { count: 2 } });
  });

  test("counts the seats of the buyer's pending order as available", () => {
    const holds = { pendingOrder: { sessionIds: ['june-1'], quantity: 3 } };

    expect(createQuote({ session: { seatsTaken: 4 }, holds }).maxQuantity).toBe(3);
  });

  test("counts the seats of the buyer's waitlist offer as available", () => {
    const holds = { waitlistEntries: [OFFER] };

    expect(createQuote({ session: { seatsTaken: 4 }, holds }).maxQuantity).toBe(2);
  });

  test('ignores an expired waitlist offer', () => {
    const holds = { waitlistEntries: [{ ...OFFER, offerExpiresAt: NOW }] };

    expect(createQuote({ session: { seatsTaken: 4 }, holds }).blocker.code).toBe(
      'dates-unavailable',
    );
  });
});

describe('total', () => {
  test('blocks a total below the minimum charge', () => {
    const quote = createQuote({ cart: { discount: { code: 'ALMOST', percentOff: 99 } } });

    expect(quote.blocker).toEqual({
      code: 'total-below-minimum',
      details: { totalCents: 20, minimumCents: 50 },
    });
  });

  test('redeems a pass instead of a discount code', () => {
    const quote = createQuote({
      cart: { discount: { code: 'CLAY10', percentOff: 10 } },
      passPurchases: [PASS_PURCHASE],
    });

    expect(quote.orderInput).toMatchObject({
      code: null,
      passPurchaseId: 'pass-1',
      expectedTotalCents: 0,
    });
  });

  test('charges money when the buyer turns the pass off', () => {
    const quote = createQuote({ cart: { usesPass: false }, passPurchases: [PASS_PURCHASE] });

    expect(quote.totalCents).toBe(2000);
  });

  test('skips a pass that expires before the session', () => {
    const expiringPass = {
      ...PASS_PURCHASE,
      id: 'may',
      expiresAt: new Date('2027-05-31T21:59:59Z'),
    };

    const quote = createQuote({ passPurchases: [expiringPass, PASS_PURCHASE] });

    expect(quote.passPurchase.id).toBe('pass-1');
  });

  test('names the rejection of a pass with too few visits', () => {
    const quote = createQuote({ cart: { quantity: 3 }, passPurchases: [PASS_PURCHASE] });

    expect(quote.passOption.rejectionCode).toBe('pass-used-up');
  });
});

describe('waitlist', () => {
  const lastSeats = { cart: { quantity: 2 }, session: { seatsTaken: 2 } };

  test('is offered when the cart takes all free seats', () => {
    expect(createQuote(lastSeats).waitlistSession.id).toBe('june-1');
  });

  test('is not offered while the quantity can still grow', () => {
    expect(createQuote({ session: { seatsTaken: 2 } }).waitlistSession).toBeNull();
  });

  test('is not offered when the cart takes the whole capacity', () => {
    expect(createQuote({ cart: { quantity: 4 } }).waitlistSession).toBeNull();
  });

  test('is not offered to a buyer who is already waiting', () => {
    const holds = { waitlistEntries: [{ sessionId: 'june-1', status: 'waiting' }] };

    expect(createQuote({ ...lastSeats, holds }).waitlistSession).toBeNull();
  });
});
