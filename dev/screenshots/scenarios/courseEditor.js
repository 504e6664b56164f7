import sharp from 'sharp';

import { LONG_TITLE } from '../longText.js';

const WEEKLY = { weekCount: 5, startsInDays: 40, startTime: '10:00' };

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
  for (const background of ['#E8A798', '#2F5D50', '#E2A33D']) {
    const image = sharp({ create: { width: 800, height: 600, channels: 3, background } });
    const base64 = (await image.jpeg().toBuffer()).toString('base64');
    photoIds.push((await factories.uploadPhoto(context, leader, base64)).id);
  }
  return arrangeDraft('photos', { leader, photoIds })({ context, factories });
}

/** Arranges a draft without a room, and a room that is blocked on the draft's last date. */
async function arrangeRoomSearch({ context, factories }) {
  const draft = await factories.createDraftCourse(context, {
    schedule: WEEKLY,
    capacity: 12,
    venueType: 'room',
  });
  const room = await factories.createRoom(context, {
    title: 'Garden loft',
    blockedDates: [draft.schedule.endDate],
  });
  await factories.createRoom(context, { studio: room.studio, bookingMode: 'request' });
  return createEditorScenario(draft, 'venue');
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
  { name: 'review', arrange: arrangeDraft('review') },
  { name: 'review-offline', arrange: arrangeDraft('review'), state: 'offline' },
  { name: 'loading', arrange: arrangeDraft('review'), state: 'loading' },
  { name: 'error', arrange: arrangeDraft('review'), state: 'error' },
  {
    name: 'preview',
    arrange: arrangeDraft('review'),
    steps: ({ page, t }) => pressButton(page, t('courseEditor:review.preview')),
  },
  { name: 'room-search', arrange: arrangeRoomSearch, height: 1200 },
  {
    name: 'room-search-empty',
    arrange: arrangeDraft('venue', { venueType: 'room', capacity: 400 }),
  },
  {
    name: 'room-detail',
    arrange: arrangeRoomSearch,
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
