// The expected access to one sample document of every collection. `owner` and `counterparty` are
// the parties of the document; a `stranger` is signed in and has nothing to do with it.

export const ACTORS = ['guest', 'stranger', 'owner', 'counterparty', 'admin'];

const EVERYONE = ACTORS;
const SIGNED_IN = ['stranger', 'owner', 'counterparty', 'admin'];
const OWNER = ['owner'];
const OWNER_AND_ADMIN = ['owner', 'admin'];
const PARTIES_AND_ADMIN = ['owner', 'counterparty', 'admin'];

function allowReads(actors) {
  return { get: actors, list: actors };
}

function describeOwned(ownerField) {
  return { data: { [ownerField]: 'owner' }, allowed: allowReads(OWNER_AND_ADMIN) };
}

function describeShared(ownerField, counterpartyField) {
  return {
    data: { [ownerField]: 'owner', [counterpartyField]: 'counterparty' },
    allowed: allowReads(PARTIES_AND_ADMIN),
  };
}

/** A document that its owner writes from the app. `timeField` is set to the server's time. */
function describeLink(targetField, targetId) {
  return {
    id: `owner_${targetId}`,
    data: { userId: 'owner', [targetField]: targetId },
    timeField: 'createdAt',
    allowed: { ...allowReads(OWNER), create: OWNER, update: OWNER, delete: OWNER },
  };
}

const PUBLIC = { data: { leaderId: 'owner' }, allowed: allowReads(EVERYONE) };
const ADMIN_ONLY = { data: { userId: 'owner' }, allowed: allowReads(['admin']) };
const SERVER_ONLY = { id: 'owner', data: { userId: 'owner', ownerId: 'owner' }, allowed: {} };
const OWN_ACCOUNT = { id: 'owner', allowed: { get: OWNER_AND_ADMIN, list: ['admin'] } };

/** The documents that rules look up while they decide about a sample. */
export const SUPPORTING_DOCUMENTS = {
  ...Object.fromEntries(
    SIGNED_IN.map((id) => [
      `users/${id}`,
      { displayName: id, roles: id === 'admin' ? ['admin'] : [] },
    ]),
  ),
  'publicProfiles/counterparty': { displayName: 'counterparty' },
  'courses/published-course': { leaderId: 'owner', status: 'published' },
  'courses/draft-course': { leaderId: 'owner', status: 'draft' },
  'conversations/chat': { type: 'course', memberIds: ['owner', 'counterparty'] },
};

/** "collection" or "collection (variant)" -> `{ id, data, timeField, allowed: { action: actors } }`. */
export const ACCESS_TABLE = {
  accountDeletions: SERVER_ONLY,
  auditLog: ADMIN_ONLY,
  balances: { ...OWN_ACCOUNT, data: { dueCents: -55 } },
  billingRuns: SERVER_ONLY,
  conversations: SERVER_ONLY,
  courseBookings: SERVER_ONLY,
  'courses (published)': { ...PUBLIC, data: { leaderId: 'owner', status: 'published' } },
  'courses (draft)': { ...describeOwned('leaderId'), data: { leaderId: 'owner', status: 'draft' } },
  'courses (cancelled)': {
    data: { leaderId: 'owner', status: 'cancelled' },
    allowed: { get: EVERYONE, list: OWNER_AND_ADMIN },
  },
  discountCodes: { data: { leaderId: 'owner' }, allowed: allowReads(OWNER) },
  disputes: describeShared('userId', 'sellerId'),
  files: SERVER_ONLY,
  follows: describeLink('leaderId', 'counterparty'),
  inboxEntries: {
    id: 'owner_chat',
    data: { userId: 'owner', isMuted: false },
    timeField: 'lastReadAt',
    allowed: { ...allowReads(OWNER), update: OWNER },
  },
  invoiceCounters: SERVER_ONLY,
  invoices: describeShared('issuerId', 'buyerId'),
  jobs: ADMIN_ONLY,
  ledgerEntries: describeOwned('sellerId'),
  messages: {
    data: {
      conversationId: 'chat',
      senderId: 'owner',
      senderName: 'owner',
      body: 'Hello',
      isBroadcast: false,
      isRemoved: false,
    },
    timeField: 'sentAt',
    allowed: { get: PARTIES_AND_ADMIN, list: ['owner', 'counterparty'], create: OWNER },
  },
  migrations: SERVER_ONLY,
  monthlyTotals: { ...describeOwned('sellerId'), id: 'owner_2027-03' },
  notifications: { data: { userId: 'owner' }, allowed: allowReads(OWNER) },
  orders: describeShared('userId', 'sellerId'),
  'passes (on sale)': {
    data: { leaderId: 'owner', courseId: 'published-course', active: true },
    allowed: allowReads(EVERYONE),
  },
  'passes (inactive)': {
    data: { leaderId: 'owner', courseId: 'published-course', active: false },
    allowed: allowReads(OWNER_AND_ADMIN),
  },
  'passes (of a draft)': {
    data: { leaderId: 'owner', courseId: 'draft-course', active: true },
    allowed: allowReads(OWNER_AND_ADMIN),
  },
  passPurchases: describeShared('userId', 'leaderId'),
  payouts: describeOwned('userId'),
  pendingOrders: SERVER_ONLY,
  photos: SERVER_ONLY,
  publicProfiles: { id: 'owner', data: { displayName: 'owner' }, allowed: { get: EVERYONE } },
  rateLimits: SERVER_ONLY,
  refunds: describeShared('userId', 'sellerId'),
  reports: ADMIN_ONLY,
  reviews: PUBLIC,
  roomBlocks: describeOwned('ownerId'),
  roomBookings: describeShared('providerId', 'renterId'),
  roomOccupancy: SERVER_ONLY,
  'rooms (active)': {
    data: { ownerId: 'owner', active: true },
    allowed: { get: SIGNED_IN, list: OWNER_AND_ADMIN },
  },
  'rooms (inactive)': { ...describeOwned('ownerId'), data: { ownerId: 'owner', active: false } },
  savedCourses: describeLink('courseId', 'published-course'),
  sessionListings: PUBLIC,
  sessions: PUBLIC,
  studios: describeOwned('ownerId'),
  tickets: describeShared('holderId', 'leaderId'),
  userBlocks: describeLink('blockedUserId', 'counterparty'),
  users: { ...OWN_ACCOUNT, data: SUPPORTING_DOCUMENTS['users/owner'] },
  verifications: { ...OWN_ACCOUNT, data: { status: 'pending' } },
  waitlistEntries: { id: 'session_owner', data: { userId: 'owner' }, allowed: allowReads(OWNER) },
  waitlists: SERVER_ONLY,
};
