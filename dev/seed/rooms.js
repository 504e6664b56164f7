import { subDays } from 'date-fns/subDays';

import { addDaysToDate, toLocalDate } from '../../src/domain/dates.js';
import {
  createRoom,
  createRoomBlock,
  createRoomCourse,
  createRoomOrder,
  createStudio,
  createVerifiedProvider,
} from '../factories/index.js';
import { uploadSeedPhotos } from './photos.js';
import { RENTED_COURSES, ROOM_CATALOG } from './roomCatalog.js';
import { withTime } from './withTime.js';

const BOOKING_AGE_DAYS = 9;

async function seedStudios(context, users) {
  return {
    licht: await createStudio(context, { provider: users.provider }),
    remise: await createStudio(context, {
      provider: await createVerifiedProvider(context, { displayName: 'Greta Aydın' }),
      name: 'Alte Remise',
      street: 'Richardstraße 99',
      postcode: '12043',
      pin: { lat: 52.4763, lng: 13.4419 },
    }),
  };
}

async function seedCatalogRooms(context, studios) {
  const rooms = {};
  for (const [index, [key, entry]] of Object.entries(ROOM_CATALOG).entries()) {
    const studio = studios[entry.studio];
    const photoIds = await uploadSeedPhotos(context, studio.provider, {
      subdirectory: 'rooms',
      startIndex: index * 2,
      count: 2,
    });
    // Consecutive ids select different covers.
    const roomId = `room-${index + 1}`;
    rooms[key] = await createRoom(context, { ...entry, roomId, studio, photoIds });
  }
  return rooms;
}

async function seedRentedCourses(context, { rooms, leaders }) {
  const courses = {};
  for (const [key, entry] of Object.entries(RENTED_COURSES)) {
    const leader = leaders[entry.leader];
    const photoIds = await uploadSeedPhotos(context, leader, {
      subdirectory: entry.categoryId,
      startIndex: 3,
      count: 1,
    });
    const room = rooms[entry.room];
    courses[key] = await createRoomCourse(context, { ...entry, leader, room, photoIds });
  }
  return courses;
}

export async function seedRooms(context, { users, leaders }) {
  const now = context.clock.now();
  const rooms = await seedCatalogRooms(context, await seedStudios(context, users));
  const pastContext = withTime(context, subDays(now, BOOKING_AGE_DAYS));
  const roomCourses = await seedRentedCourses(pastContext, { rooms, leaders });

  const roomRequest = await createRoomOrder(context, {
    room: rooms.hall,
    leader: leaders.mara,
    title: 'Clay and movement',
    description: 'We stretch, then shape clay with our eyes closed. All materials are included.',
    capacity: 16,
    schedule: { startsInDays: 3, startTime: '18:00', weekCount: 8 },
  });
  await createRoomBlock(context, {
    room: rooms.hall,
    date: addDaysToDate(toLocalDate(now, rooms.hall.timeZone), 3),
    start: '16:00',
    end: '17:30',
  });
  return { rooms, roomCourses, roomRequest };
}
