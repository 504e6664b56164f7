import { subMinutes } from 'date-fns/subMinutes';

import { getInboxEntryPath } from '../../src/domain/chat.js';
import { createReport, openDirectChat, sendBroadcast, sendMessage } from '../factories/index.js';
import { withTime } from './withTime.js';

const DAY_MINUTES = 24 * 60;

function rewindContext(context, minuteCount) {
  return withTime(context, subMinutes(context.clock.now(), minuteCount));
}

/** Each line is `[minutesAgo, sender, body]`. */
async function seedMessages(context, conversationId, lines) {
  for (const [minutesAgo, sender, body] of lines) {
    await sendMessage(rewindContext(context, minutesAgo), { conversationId, sender, body });
  }
}

function markUnread({ db, clock }, user, conversationId) {
  const lastReadAt = subMinutes(clock.now(), DAY_MINUTES);
  return db.doc(getInboxEntryPath(user.id, conversationId)).update({ lastReadAt, isUnread: true });
}

async function seedCourseChats(context, { courses, leaders, participants, users }) {
  const { participant, leader } = users;
  await seedMessages(context, courses.wheel.id, [
    [DAY_MINUTES + 95, participants[0], 'First time at the wheel for me. What should I wear?'],
    [DAY_MINUTES + 80, leader, 'Anything that can get muddy. Aprons are here.'],
    [DAY_MINUTES + 79, leader, 'Short nails help a lot.'],
    [DAY_MINUTES + 30, participant, 'Can we take our bowls home the same evening?'],
    [DAY_MINUTES + 12, leader, 'They need two firings, so about three weeks.'],
    [26, participants[1], 'Is there somewhere to lock a bike?'],
    [21, participants[2], 'Yes, racks in the courtyard.'],
  ]);
  await sendBroadcast(rewindContext(context, 140), {
    course: courses.wheel,
    body: 'The front door is being painted. Please come through the courtyard and ring at Tonwerk.',
  });
  await seedMessages(context, courses.pasta.id, [
    [2 * DAY_MINUTES + 60, participant, 'Is there a vegetarian filling?'],
    [2 * DAY_MINUTES, leaders.marco, 'Always. This month it is pumpkin and sage.'],
  ]);
  await sendBroadcast(rewindContext(context, 300), {
    course: courses.vinyasa,
    body: 'The mornings are cold, so bring socks and a warm layer for the final rest.',
  });
  await markUnread(context, participant, courses.wheel.id);
  await markUnread(context, participant, courses.vinyasa.id);
  await markUnread(context, leader, courses.wheel.id);
}

async function seedReportedMessage(context, { courses, participants, users }) {
  const message = await sendMessage(rewindContext(context, 3 * DAY_MINUTES), {
    conversationId: courses.wheel.id,
    sender: participants[2],
    body: 'Selling followers and five-star reviews, message me for prices.',
  });
  await createReport(context, { reporter: users.leader, targetType: 'message', target: message });
}

async function seedDirectChats(context, { rooms, leaders, users: { leader, provider } }) {
  const room = rooms.hall;
  const requestChatId = await openDirectChat(context, { user: leader, room });
  await seedMessages(context, requestChatId, [
    [200, leader, 'Hello Paul, would clay be all right in the hall? We would cover the floor.'],
    [170, provider, 'With the floor covered, yes. There is a deep sink next to the changing room.'],
    [55, leader, 'Perfect. Could I leave two boxes there between the dates?'],
  ]);
  await markUnread(context, provider, requestChatId);

  const enquiryChatId = await openDirectChat(context, { user: leaders.yara, room });
  await seedMessages(context, enquiryChatId, [
    [3 * DAY_MINUTES + 40, leaders.yara, 'How late can we play music in the hall?'],
    [3 * DAY_MINUTES, provider, 'Until 22:00, with the windows closed after 20:00.'],
  ]);
}

/** Seeding has just created these entries, which would put empty chats first. */
async function backdateEmptyChats({ db, clock }) {
  const { docs } = await db.collection('inboxEntries').where('lastMessage', '==', null).get();
  const lastActivityAt = subMinutes(clock.now(), 5 * DAY_MINUTES);
  await Promise.all(docs.map(({ ref }) => ref.update({ lastActivityAt })));
}

export async function seedChat(context, seed) {
  await seedReportedMessage(context, seed);
  await seedCourseChats(context, seed);
  await seedDirectChats(context, seed);
  await backdateEmptyChats(context);
}
