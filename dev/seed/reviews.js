import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import { alertFollowers } from '../../functions/social/alertFollowers.js';
import { getReviewId } from '../../src/domain/reviews.js';
import { callOperation, createReport, createReview, followLeader } from '../factories/index.js';
import { withTime } from './withTime.js';

const STAR_SEQUENCE = [5, 5, 4, 5, 4, 5, 5];

const TEXTS_BY_CATEGORY = {
  ceramics: [
    'Patient, precise and funny. My third bowl actually stayed upright.',
    'A small group, so there is always a hand when the clay starts to wobble.',
    'Lovely workshop. I would have liked another half hour.',
  ],
  cooking: [
    'We cooked for two hours and then ate together at one long table. Come hungry.',
    'I have made the recipes twice at home since, and they work.',
  ],
  dance: [
    'Came without a partner and with two left feet. Neither was a problem.',
    'Every step is broken down slowly, and the music is wonderful.',
  ],
  photography: [
    'Honest feedback on every picture. I look at light differently now.',
    'Little theory, lots of practice. Wear comfortable shoes.',
  ],
  pilates: [
    'Careful corrections for everyone. My back thanked me the next day.',
    'Harder than it looks, with an easier option for each exercise.',
  ],
  workshops: [
    'Good tools, clear instructions, and I left with something I use every day.',
    'A calm afternoon of working with my hands.',
  ],
  yoga: [
    'A bright, quiet room and clear cues. Worth getting up for.',
    'Mats and blocks are there, and beginners are looked after.',
    'A good pace, although the room gets full.',
  ],
};

const SPAM_TEXT = 'Cheaper classes at my place, message me for the address and a voucher.';

async function seedFollows(context, { leaders, participants, users }) {
  const follows = [
    ...[leaders.ines, leaders.marco, leaders.felix].map((leader) => ({
      user: users.participant,
      leader,
    })),
    ...participants.map((user) => ({ user, leader: leaders.mara })),
  ];
  await Promise.all(follows.map((follow) => followLeader(context, follow)));
}

/** The courses were published before the follows existed, so one alert is sent again. */
async function seedAlert(context, { courses, leaders, users }) {
  const course = Object.values(courses).find(({ leaderId }) => leaderId === leaders.felix.id);
  await callOperation(context, users.participant, 'markAllNotificationsRead');
  await alertFollowers(context, { courseId: course.id });
}

/** One order for each attendee and course, except the test participant's latest, left to rate. */
function selectReviewedOrders({ pastOrders, users }) {
  const ordersByReviewId = new Map(
    pastOrders.map((order) => [getReviewId(order.courseId, order.userId), order]),
  );
  const unratedOrder = pastOrders.findLast(({ userId }) => userId === users.participant.id);
  return [...ordersByReviewId.values()].filter((order) => order !== unratedOrder);
}

function reviewOrder(context, { buyer, courseId, tickets: [ticket] }, fields) {
  const writtenAt = min([addHours(ticket.end, 14), context.clock.now()]);
  return createReview(withTime(context, writtenAt), {
    course: { id: courseId },
    author: buyer,
    ...fields,
  });
}

/** Each text is used once, so the older reviews of a category are only stars. */
function seedAttendeeReviews(context, orders) {
  const unusedTexts = structuredClone(TEXTS_BY_CATEGORY);
  const newestOrders = orders.toSorted((a, b) => b.createdAt - a.createdAt);
  return Promise.all(
    newestOrders.map((order, index) =>
      reviewOrder(context, order, {
        stars: STAR_SEQUENCE[index % STAR_SEQUENCE.length],
        text: unusedTexts[order.tickets[0].categoryId].shift(),
      }),
    ),
  );
}

async function seedReports(context, { courses, participants }, spamReview) {
  await createReport(context, {
    reporter: { id: spamReview.leaderId },
    targetType: 'review',
    target: spamReview,
  });
  await createReport(context, {
    reporter: participants[2],
    targetType: 'course',
    target: courses.spoon,
    reason: 'misleading',
    comment: 'I was told that the wood costs extra, which the description does not mention.',
  });
}

export async function seedReviews(context, seed) {
  const orders = selectReviewedOrders(seed);
  const spamOrder = orders.findLast(({ userId }) => userId !== seed.users.participant.id);
  await seedFollows(context, seed);
  await seedAlert(context, seed);
  await seedAttendeeReviews(
    context,
    orders.filter((order) => order !== spamOrder),
  );
  const spamReview = await reviewOrder(context, spamOrder, { stars: 3, text: SPAM_TEXT });
  await seedReports(context, seed, spamReview);
}
