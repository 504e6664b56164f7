import { subWeeks } from 'date-fns/subWeeks';

import { createDiscountCode, createPass, createPublishedCourse } from '../factories/index.js';
import { VENUES } from './catalog.js';
import { COURSE_CATALOG } from './courseCatalog.js';
import { uploadSeedPhotos } from './photos.js';
import { withTime } from './withTime.js';

async function seedCourse(context, { leader, categoryIndex, entry }) {
  const { startsInDays, startTime, durationMinutes, weekCount, pastWeekCount, ...fields } = entry;
  const { categoryId } = fields;
  return createPublishedCourse(withTime(context, subWeeks(context.clock.now(), pastWeekCount)), {
    ...fields,
    // Consecutive ids select different covers.
    courseId: `${categoryId}-${categoryIndex + 1}`,
    leader,
    venue: VENUES[fields.venue],
    photoIds: await uploadSeedPhotos(context, leader, {
      subdirectory: categoryId,
      startIndex: categoryIndex,
      count: 2,
    }),
    schedule: { startsInDays, startTime, durationMinutes, weekCount: pastWeekCount + weekCount },
  });
}

export async function seedCourses(context, { leaders }) {
  const courses = {};
  for (const [key, entry] of Object.entries(COURSE_CATALOG)) {
    const categoryIndex = Object.values(courses).filter(
      ({ categoryId }) => categoryId === entry.categoryId,
    ).length;
    courses[key] = await seedCourse(context, {
      leader: leaders[entry.leader],
      categoryIndex,
      entry,
    });
  }

  await createDiscountCode(context, { leader: leaders.mara, code: 'CLAY10', percentOff: 10 });
  await createDiscountCode(context, {
    leader: leaders.mara,
    code: 'FRIENDS',
    amountOffCents: 1500,
    maxUses: 20,
  });
  const passes = {
    wheel: await createPass(context, { course: courses.wheel, visits: 5, priceCents: 19500 }),
    vinyasa: await createPass(context, { course: courses.vinyasa, visits: 10, priceCents: 13000 }),
    mat: await createPass(context, { course: courses.mat, visits: 5, priceCents: 7500 }),
  };
  return { courses, passes };
}
