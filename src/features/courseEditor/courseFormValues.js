import { isSingleDate } from '../../domain/schedule.js';
import { listPhotos } from '../photos/index.js';
import { EMPTY_VENUE } from '../places/index.js';

/** `roomId` is a room that is chosen but not booked yet. `priceCents` and `capacity` are typed text. */
export function createEmptyValues(city) {
  return {
    title: '',
    categoryId: null,
    description: '',
    photos: [],
    schedule: {
      isWeekly: false,
      startDate: null,
      endDate: null,
      weekdays: [],
      startTime: '18:00',
      durationMinutes: 60,
      skippedDates: [],
    },
    venueType: 'own',
    venue: { ...EMPTY_VENUE, city },
    roomSearch: { text: city, coordinates: null },
    roomId: null,
    priceCents: '',
    capacity: '10',
  };
}

export function convertCourseToValues(course, { city, formatMoneyInput }) {
  const emptyValues = createEmptyValues(course.city ?? city);
  return {
    ...emptyValues,
    title: course.title,
    categoryId: course.categoryId,
    description: course.description,
    photos: listPhotos(course),
    schedule: { ...course.schedule, isWeekly: !isSingleDate(course.schedule) },
    venueType: course.venueType,
    venue: course.venue ?? emptyValues.venue,
    priceCents: formatMoneyInput(course.priceCents),
    capacity: String(course.capacity),
  };
}

/** A duplicate keeps everything but the dates. */
export function createDuplicateValues(course, options) {
  const values = convertCourseToValues(course, options);
  return {
    ...values,
    schedule: { ...values.schedule, startDate: null, endDate: null, skippedDates: [] },
    roomId: course.roomId,
  };
}

export function skipDates(schedule, dates) {
  return { ...schedule, skippedDates: [...new Set([...schedule.skippedDates, ...dates])] };
}
