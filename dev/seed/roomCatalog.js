import { createWeeklyHours } from '../factories/index.js';

const WORKDAYS = [1, 2, 3, 4, 5];

// `studio` is 'licht', the test login's, or 'remise'.
// prettier-ignore
export const ROOM_CATALOG = {
  hall: {
    studio: 'licht', title: 'Large hall', capacity: 24, hourlyPriceCents: 2800, bookingMode: 'request',
    amenities: ['sprung-floor', 'mirrors', 'sound-system', 'changing-room', 'daylight', 'mats'],
    houseRules: 'No street shoes on the wooden floor. Keep music at room volume after 21:00, and close the windows when you leave.',
  },
  garden: {
    studio: 'licht', title: 'Garden room', capacity: 12, hourlyPriceCents: 1800, bookingMode: 'instant',
    amenities: ['mats', 'daylight', 'step-free', 'wifi'],
    houseRules: 'Wipe the mats and put them back on the shelf. No candles or incense.',
    weeklyHours: createWeeklyHours('07:00', '21:00'),
  },
  workshop: {
    studio: 'licht', title: 'Courtyard workshop', capacity: 10, hourlyPriceCents: 2200, bookingMode: 'instant',
    amenities: ['tables', 'sink', 'kiln', 'daylight'],
    houseRules: 'Sweep the floor and rinse clay in the bucket, never in the sink. Ask us before you use the kiln.',
    weeklyHours: [...createWeeklyHours('09:00', '13:00', WORKDAYS), ...createWeeklyHours('14:00', '22:00', WORKDAYS), ...createWeeklyHours('10:00', '20:00', [6, 7])],
  },
  kitchen: {
    studio: 'remise', title: 'Teaching kitchen', capacity: 14, hourlyPriceCents: 4200, bookingMode: 'request',
    amenities: ['kitchen', 'sink', 'tables', 'step-free', 'wifi'],
    houseRules: 'Run the dishwasher and take out the food waste. Pots and knives are included.',
  },
  loft: {
    studio: 'remise', title: 'Attic loft', capacity: 30, hourlyPriceCents: 3400, bookingMode: 'instant',
    amenities: ['daylight', 'sound-system', 'projector', 'showers', 'changing-room'],
    houseRules: 'Bicycles stay in the courtyard. Please be out ten minutes after your booking ends.',
  },
  atelier: {
    studio: 'remise', title: 'North-light atelier', capacity: 8, hourlyPriceCents: 1500, bookingMode: 'instant',
    amenities: ['daylight', 'tables', 'sink'],
    houseRules: 'Cover the tables when you paint.',
    weeklyHours: createWeeklyHours('10:00', '19:00', WORKDAYS),
  },
};

// Weekly courses that began last week. `room` is a key of ROOM_CATALOG, `leader` one of catalog.js,
// and `startsInDays` counts from the day of the booking, nine days ago.
// prettier-ignore
export const RENTED_COURSES = {
  glazing: {
    title: 'Glazing and surface', categoryId: 'ceramics', leader: 'mara', room: 'workshop', priceCents: 3800, capacity: 8,
    description: 'Bring bisque-fired pieces or use ours. We dip, pour, brush and layer, and compare the results the week after. Glazes and firing are included.',
    schedule: { startsInDays: 2, startTime: '17:00', durationMinutes: 120, weekCount: 8 },
  },
  restorative: {
    title: 'Restorative yoga', categoryId: 'yoga', leader: 'ines', room: 'garden', priceCents: 1600, capacity: 12,
    description: 'Long, supported poses with bolsters and blankets, looking out on the garden. No experience needed.',
    schedule: { startsInDays: 2, startTime: '14:00', durationMinutes: 90, weekCount: 8 },
  },
  contemporary: {
    title: 'Contemporary dance basics', categoryId: 'dance', leader: 'yara', room: 'hall', priceCents: 1800, capacity: 20,
    description: 'Floor work, swings and a short phrase that grows each week. Dance barefoot or in socks.',
    schedule: { startsInDays: 4, startTime: '19:00', durationMinutes: 90, weekCount: 8 },
  },
};
