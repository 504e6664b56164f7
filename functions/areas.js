import * as accounts from './accounts/index.js';
import * as admin from './admin/index.js';
import * as billing from './billing/index.js';
import * as chat from './chat/index.js';
import * as checkIn from './checkIn/index.js';
import * as courses from './courses/index.js';
import * as geocoding from './geocoding/index.js';
import * as hosting from './hosting/index.js';
import * as media from './media/index.js';
import * as migrations from './migrations/index.js';
import * as moderation from './moderation/index.js';
import * as notifications from './notifications/index.js';
import * as offers from './offers/index.js';
import * as orders from './orders/index.js';
import * as privacy from './privacy/index.js';
import * as reviews from './reviews/index.js';
import * as rooms from './rooms/index.js';
import * as sharing from './sharing/index.js';
import * as social from './social/index.js';
import * as waitlist from './waitlist/index.js';

const AREAS = [
  accounts,
  admin,
  billing,
  chat,
  checkIn,
  courses,
  geocoding,
  hosting,
  media,
  migrations,
  moderation,
  notifications,
  offers,
  orders,
  privacy,
  reviews,
  rooms,
  sharing,
  social,
  waitlist,
];

/**
 * Returns a Map of what the areas export as `exportName`: `operations`, `jobs`, `scheduledTasks`,
 * `documentTriggers`, `webhookHandlers` or `httpHandlers`.
 */
export function collectFromAreas(exportName) {
  return new Map(AREAS.flatMap((area) => Object.entries(area[exportName] ?? {})));
}
