import { createLongTextCourse, UNBROKEN_TEXT } from '../longText.js';

const COURSE_CHAT_PATH = '/chat/ceramics-1';

async function sendText({ page, t }, text) {
  await page.getByLabel(t('chat:chat.inputLabel'), { exact: true }).fill(text);
  await page.getByRole('button', { name: t('chat:chat.send'), exact: true }).click();
}

async function arrangeDirectChat({ context, factories }) {
  const room = await factories.createRoom(context);
  const login = await factories.createVerifiedLeader(context);
  const conversationId = await factories.openDirectChat(context, { user: login, room });
  return { login, provider: room.provider, conversationId, path: `/chat/${conversationId}` };
}

async function arrangeEnquiry({ context, factories }) {
  const room = await factories.createRoom(context);
  return { login: 'leader', path: `/direct-chat?userId=${room.ownerId}&roomId=${room.id}` };
}

async function arrangeMessages(options) {
  const { context, factories } = options;
  const chat = await arrangeDirectChat(options);
  const { conversationId, provider: sender } = chat;
  await factories.sendMessage(context, { conversationId, sender, body: '', isRemoved: true });
  await factories.sendMessage(context, {
    conversationId,
    sender,
    body: 'The floor plan is at https://studio-licht.example/rooms/large-hall/floor-plan-2027.pdf',
  });
  return chat;
}

async function arrangeBlock(options) {
  const chat = await arrangeMessages(options);
  await options.factories.blockUser(options.context, {
    user: chat.login,
    blockedUser: chat.provider,
  });
  return chat;
}

async function arrangeLongTextChat(server) {
  const { context, factories } = server;
  const course = await createLongTextCourse(server, { priceCents: 2000 });
  const { buyer } = await factories.createPaidOrder(context, { course });
  await factories.runDueJobs(context);
  await factories.sendBroadcast(context, { course });
  const message = { conversationId: course.id, body: UNBROKEN_TEXT };
  await factories.sendMessage(context, { ...message, sender: buyer });
  await factories.sendMessage(context, { ...message, sender: course.leader });
  return { login: buyer, path: `/chat/${course.id}` };
}

export default [
  { name: 'inbox', login: 'participant', path: '/inbox' },
  { name: 'inbox-leader', login: 'leader', path: '/inbox' },
  {
    name: 'inbox-empty',
    path: '/inbox',
    arrange: async ({ context, factories }) => ({ login: await factories.createUser(context) }),
  },
  { name: 'inbox-loading', login: 'participant', path: '/inbox', state: 'loading' },
  { name: 'inbox-error', login: 'participant', path: '/inbox', state: 'error' },
  { name: 'inbox-offline', login: 'participant', path: '/inbox', state: 'offline' },
  { name: 'inbox-guest', path: '/inbox' },
  { name: 'course', login: 'participant', path: COURSE_CHAT_PATH },
  { name: 'course-leader', login: 'leader', path: COURSE_CHAT_PATH },
  { name: 'loading', login: 'participant', path: COURSE_CHAT_PATH, state: 'loading' },
  { name: 'error', login: 'participant', path: COURSE_CHAT_PATH, state: 'error' },
  { name: 'no-access', login: 'provider', path: COURSE_CHAT_PATH },
  {
    name: 'message-actions',
    login: 'participant',
    path: COURSE_CHAT_PATH,
    steps: ({ page }) => page.getByRole('button', { name: /lock a bike/ }).click({ delay: 900 }),
  },
  {
    name: 'options',
    login: 'participant',
    path: COURSE_CHAT_PATH,
    steps: ({ page, t }) => page.getByRole('button', { name: t('chat:chat.options') }).click(),
  },
  { name: 'direct-loading', arrange: arrangeEnquiry, state: 'loading' },
  { name: 'direct-error', arrange: arrangeEnquiry, state: 'error' },
  { name: 'direct-empty', arrange: arrangeDirectChat },
  {
    name: 'direct-failed-and-offline',
    arrange: arrangeMessages,
    async steps({ page, t, context, factories, login, provider, goOffline }) {
      await factories.blockUser(context, { user: provider, blockedUser: login });
      await sendText({ page, t }, 'Thank you. Is there a sink?');
      await page.getByRole('button', { name: t('chat:message.failed') }).waitFor();
      await goOffline();
      await sendText({ page, t }, 'And where do I get the key?');
    },
  },
  {
    name: 'earlier-messages',
    async arrange(options) {
      const chat = await arrangeDirectChat(options);
      for (let index = 1; index <= 40; index += 1) {
        await options.factories.storeMessage(options.context, {
          conversationId: chat.conversationId,
          sender: index % 3 === 0 ? chat.login : chat.provider,
          body: `Message ${index}`,
        });
      }
      return chat;
    },
    async steps({ page }) {
      await page.getByText('Message 11', { exact: true }).scrollIntoViewIfNeeded();
      await page.getByText('Message 5', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'direct-blocked', arrange: arrangeBlock },
  {
    name: 'blocked-users',
    arrange: async (options) => ({ ...(await arrangeBlock(options)), path: '/blocked-users' }),
  },
  { name: 'blocked-users-empty', login: 'participant', path: '/blocked-users' },
  { name: 'broadcast-offline', login: 'leader', path: '/broadcast', state: 'offline' },
  { name: 'broadcast', login: 'leader', path: '/broadcast?courseId=ceramics-1' },
  {
    name: 'broadcast-audience',
    login: 'leader',
    path: '/broadcast',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('chat:broadcast.audience') }).click(),
  },
  { name: 'long-text', arrange: arrangeLongTextChat },
  {
    name: 'inbox-long-text',
    arrange: async (server) => ({ ...(await arrangeLongTextChat(server)), path: '/inbox' }),
  },
];
