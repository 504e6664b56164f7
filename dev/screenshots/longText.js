import { MAX_CAPACITY, MAX_PRICE_CENTS } from '../../src/domain/limits.js';

export const LONG_TITLE =
  'Wheel throwing, trimming and glazing for complete beginners and everyone who wants to start all over';
export const LONG_NAME =
  'Maximiliane Alexandra Friederike von Hohenberg-Lichtenstein zu Sayn-Wittgenstein und Schwarzenberger';
export const UNBROKEN_TEXT = 'Keramikwerkstattgemeinschaftsraum'.repeat(4).slice(0, 100);

const LONG_VENUE = {
  name: UNBROKEN_TEXT,
  street: 'Straße der Pariser Kommune 25, zweiter Hinterhof, Aufgang C, viertes Obergeschoss',
  postcode: '10243',
  city: 'Berlin',
  pin: { lat: 52.5111, lng: 13.4394 },
};

/** Returns course options with the longest texts and the largest numbers that are valid. */
export async function createLongTextCourseOptions({ context, factories }) {
  return {
    leader: await factories.createVerifiedLeader(context, { displayName: LONG_NAME }),
    title: LONG_TITLE,
    venue: LONG_VENUE,
    capacity: MAX_CAPACITY,
    priceCents: MAX_PRICE_CENTS - 1,
    schedule: { weekCount: 3 },
  };
}

export async function createLongTextCourse(server, overrides) {
  const options = await createLongTextCourseOptions(server);
  return server.factories.createPublishedCourse(server.context, { ...options, ...overrides });
}
