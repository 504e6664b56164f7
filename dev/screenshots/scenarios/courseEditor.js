import { readFile } from 'node:fs/promises';

import { LONG_TITLE } from '../longText.js';

const WEEKLY = { weekCount: 5, startsInDays: 40, startTime: '10:00' };
// Each room search has its own city, because the other scenarios fill Berlin with equal rooms.
const KASSEL = {
  street: 'Königstor 12',
  postcode: '34117',
  city: 'Kassel',
  pin: { lat: 51.315, lng: 9.489 },
};
const ERFURT = {
  street: 'Marktstraße 8',
  postcode: '99084',
  city: 'Erfurt',
  pin: { lat: 50.977, lng: 11.026 },
};

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function createEditorScenario(course, step) {
  return { login: course.leader, path: `/course-editor?courseId=${course.id}&step=${step}` };
}

function arrangeDraft(step, options = {}) {
  return async ({ context, factories }) => {
    const draft = await factories.createDraftCourse(context, {
      schedule: WEEKLY,
      capacity: 12,
      ...options,
    });
    return createEditorScenario(draft, step);
  };
}

async function arrangePhotos({ context, factories }) {
  const leader = await factories.createVerifiedLeader(context);
  const photoIds = [];
  for (const name of ['ceramics-1', 'ceramics-2', 'ceramics-3']) {
    const fileUrl = new URL(`../../../assets/artwork/${name}.webp`, import.meta.url);
    const base64 = await readFile(fileUrl, 'base64');
    photoIds.push((await factories.uploadPhoto(context, leader, base64)).id);
  }
  return arrangeDraft('photos', { leader, photoIds })({ context, factories });
}

/** Arranges a draft without a room, a free room, and one that is blocked on the last date. */
function arrangeRoomSearch(studioAddress) {
  return async ({ context, factories }) => {
    const draft = await factories.createDraftCourse(context, {
      leader: await factories.createVerifiedLeader(context, { city: studioAddress.city }),
      schedule: WEEKLY,
      capacity: 12,
      venueType: 'room',
    });
    const studio = await factories.createStudio(context, studioAddress);
    await factories.createRoom(context, { studio, bookingMode: 'request' });
    await factories.createRoom(context, {
      studio,
      title: 'Garden loft',
      blockedDates: [draft.schedule.endDate],
    });
    return createEditorScenario(draft, 'venue');
  };
}

async function arrangeBookedCourse({ context, factories }) {
  const course = await factories.createPublishedCourse(context, { schedule: WEEKLY });
  await factories.createPaidOrder(context, { course, quantity: 2 });
  return createEditorScenario(course, 'schedule');
}

async function arrangeUnverifiedDraft({ context, factories }) {
  const leader = await factories.createUser(context, { roles: ['leader'] });
  return arrangeDraft('review', { leader })({ context, factories });
}

function arrangeRoomOrder(bookingMode, step) {
  return async ({ context, factories }) => {
    const room = await factories.createRoom(context, { bookingMode });
    const order = await factories.createRoomOrder(context, {
      room,
      schedule: WEEKLY,
      capacity: 12,
    });
    return createEditorScenario(order.course, step);
  };
}

async function arrangeRoomCheckout({ context, factories }) {
  const draft = await factories.createDraftCourse(context, { schedule: WEEKLY, venueType: 'room' });
  const room = await factories.createRoom(context, { bookingMode: 'request' });
  return { login: draft.leader, path: `/room-checkout?courseId=${draft.id}&roomId=${room.id}` };
}

export default [
  { name: 'details', login: 'leader', path: '/course-editor' },
  {
    name: 'details-invalid',
    login: 'leader',
    path: '/course-editor',
    steps: ({ page, t }) => pressButton(page, t('common:actions.continue')),
  },
  { name: 'photos', arrange: arrangePhotos },
  { name: 'photos-empty', arrange: arrangeDraft('photos') },
  { name: 'schedule', arrange: arrangeDraft('schedule'), height: 1050 },
  {
    name: 'venue-pin',
    arrange: arrangeDraft('venue'),
    height: 1000,
    async steps({ page, t }) {
      await page.getByLabel(t('geocoding:street')).fill('Adalbertstraße 9');
      await page.getByRole('button', { name: t('geocoding:confirmPin') }).waitFor();
    },
  },
  { name: 'price', arrange: arrangeDraft('price') },
  { name: 'review', arrange: arrangeDraft('review') },
  { name: 'review-unverified', arrange: arrangeUnverifiedDraft },
  {
    name: 'change-confirmation',
    arrange: arrangeBookedCourse,
    async steps({ page, t }) {
      await pressButton(page, new RegExp(t('courseEditor:schedule.duration')));
      await pressButton(page, t('courseEditor:actions.review'));
      await pressButton(page, t('courseEditor:actions.saveChanges'));
    },
  },
  { name: 'missing-role', login: 'participant', path: '/course-editor' },
  { name: 'review-offline', arrange: arrangeDraft('review'), state: 'offline' },
  { name: 'loading', arrange: arrangeDraft('review'), state: 'loading' },
  { name: 'error', arrange: arrangeDraft('review'), state: 'error' },
  {
    name: 'preview',
    arrange: arrangeDraft('review'),
    steps: ({ page, t }) => pressButton(page, t('courseEditor:review.preview')),
  },
  { name: 'room-search', arrange: arrangeRoomSearch(KASSEL), height: 1000 },
  {
    name: 'room-search-empty',
    arrange: arrangeDraft('venue', { venueType: 'room', capacity: 400 }),
  },
  {
    name: 'room-detail',
    arrange: arrangeRoomSearch(ERFURT),
    height: 1400,
    steps: ({ page }) => pressButton(page, /^Garden loft/),
  },
  { name: 'room-checkout', arrange: arrangeRoomCheckout },
  { name: 'room-requested', arrange: arrangeRoomOrder('request', 'review') },
  { name: 'room-price', arrange: arrangeRoomOrder('instant', 'price') },
  {
    name: 'review-long-text',
    arrange: arrangeDraft('review', { title: LONG_TITLE, capacity: 500, priceCents: 500_000 }),
  },
];
