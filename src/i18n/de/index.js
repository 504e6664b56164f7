import account from './account.js';
import auth from './auth.js';
import chat from './chat.js';
import checkIn from './checkIn.js';
import checkout from './checkout.js';
import common from './common.js';
import course from './course.js';
import courseEditor from './courseEditor.js';
import discover from './discover.js';
import documents from './documents.js';
import finance from './finance.js';
import geocoding from './geocoding.js';
import hosting from './hosting.js';
import moderation from './moderation.js';
import notifications from './notifications.js';
import offers from './offers.js';
import orders from './orders.js';
import photos from './photos.js';
import profile from './profile.js';
import reviews from './reviews.js';
import roomBookings from './roomBookings.js';
import rooms from './rooms.js';
import sharing from './sharing.js';
import social from './social.js';
import tickets from './tickets.js';
import verification from './verification.js';
import waitlist from './waitlist.js';

export default {
  account,
  auth,
  chat,
  checkIn,
  checkout,
  common,
  course,
  courseEditor,
  discover,
  documents,
  finance,
  geocoding,
  hosting,
  moderation,
  notifications,
  offers,
  orders,
  photos,
  profile,
  reviews,
  roomBookings,
  rooms,
  sharing,
  social,
  tickets,
  verification,
  waitlist,
};
