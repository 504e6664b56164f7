import { randomUUID } from 'node:crypto';

import { readQuery, requireDocument } from '../../functions/firestore/documents.js';
import { addDaysToDate, getWeekday, toLocalDate } from '../../src/domain/dates.js';
import { callOperation, createVerifiedLeader } from './accounts.js';

const VENUE = {
  name: 'Tonwerk',
  street: 'Oranienstraße 25',
  postcode: '10999',
  city: 'Berlin',
  pin: { lat: 52.5011, lng: 13.4194 },
};

/** A weekly schedule of `weekCount` sessions, the first `startsInDays` from the clock's date. */
export function createSchedule(context, { startsInDays = 3, weekCount = 1, ...overrides } = {}) {
  const today = toLocalDate(context.clock.now(), 'Europe/Berlin');
  const startDate = overrides.startDate ?? addDaysToDate(today, startsInDays);
  return {
    startDate,
    endDate: addDaysToDate(startDate, (weekCount - 1) * 7),
    weekdays: [getWeekday(startDate)],
    startTime: '18:30',
    durationMinutes: 90,
    skippedDates: [],
    ...overrides,
  };
}

/** Returns the input of `saveCourse`. `schedule` takes the options of `createSchedule`. */
function createCourseInput(context, { schedule, ...overrides } = {}) {
  return {
    courseId: randomUUID(),
    title: 'Wheel throwing for beginners',
    categoryId: 'ceramics',
    description: 'Centre, open and pull your first bowls.',
    photoIds: [],
    capacity: 10,
    priceCents: 2000,
    schedule: createSchedule(context, schedule),
    venueType: 'own',
    venue: overrides.venueType === 'room' ? null : VENUE,
    ...overrides,
  };
}

/** Returns the course document, with its `leader` and the `input` that saved it. */
export async function createDraftCourse(context, { leader, ...overrides } = {}) {
  const owner = leader ?? (await createVerifiedLeader(context));
  const input = createCourseInput(context, overrides);
  await callOperation(context, owner, 'saveCourse', input);
  return { ...(await requireDocument(context, `courses/${input.courseId}`)), leader: owner, input };
}

export function listSessions({ db }, course) {
  return readQuery(db.collection('sessions').where('courseId', '==', course.id).orderBy('start'));
}

/** Returns `draft` as published, with its `sessions` in order. */
export async function publishCourse(context, draft) {
  await callOperation(context, draft.leader, 'publishCourse', { courseId: draft.id });
  const course = await requireDocument(context, `courses/${draft.id}`);
  return { ...draft, ...course, sessions: await listSessions(context, course) };
}

export async function createPublishedCourse(context, options) {
  return publishCourse(context, await createDraftCourse(context, options));
}

export function editCourse(context, course, changes) {
  return callOperation(context, course.leader, 'saveCourse', { ...course.input, ...changes });
}

export async function createDiscountCode(context, { leader, ...overrides }) {
  const input = {
    code: 'CLAY10',
    percentOff: overrides.amountOffCents ? null : 10,
    amountOffCents: null,
    maxUses: null,
    validUntil: null,
    active: true,
    ...overrides,
  };
  await callOperation(context, leader, 'createDiscountCode', input);
  return input;
}

export async function createPass(context, { course, ...overrides }) {
  const passId = randomUUID();
  const fields = { visits: 10, priceCents: 15000, validDays: 120, active: true, ...overrides };
  await callOperation(context, course.leader, 'savePass', {
    passId,
    courseId: course.id,
    ...fields,
  });
  return requireDocument(context, `passes/${passId}`);
}
