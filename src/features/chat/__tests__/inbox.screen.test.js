import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  createCourseChat,
  createDirectChat,
  isStoredOnDevice,
  sendText,
} from '../../../../test/support/screen/chatSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';

test("a participant's message is unread in the leader's Inbox until it is opened", async () => {
  const { course, buyer, path } = await createCourseChat();
  await renderApp({ path, user: buyer });
  await sendText('Do I need an apron?');
  await screen.findByLabelText(/^You, Do I need an apron\?, .*, Sent$/);

  await renderApp({ path: '/inbox', user: course.leader });
  await screen.findByLabelText('Inbox, 1');
  await pressButton(/Unread, Jonas: Do I need an apron\?/);
  await screen.findByLabelText(/^Jonas Neumann, Do I need an apron\?/);
  await pressButton('Back');

  expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
});

test('opening a chat clears an unread flag that outlived its read marker', async () => {
  const { course, buyer, conversationId, path } = await createCourseChat();
  await backend.sendMessage({ conversationId, sender: course.leader });
  const readEntry = async () =>
    (await backend.listDocuments('inboxEntries', { userId: buyer.id }))[0];
  await waitUntil(async () => (await readEntry()).isUnread);
  await backend.updateDocument(`inboxEntries/${(await readEntry()).id}`, {
    lastReadAt: new Date(),
  });

  await renderApp({ path, user: buyer });

  await waitFor(async () => expect((await readEntry()).isUnread).toBe(false));
});

test('the stored Inbox shows a message that arrived after its last visit, offline', async () => {
  const { course, buyer, conversationId } = await createCourseChat();
  const app = await renderApp({ path: '/inbox', user: buyer });
  await screen.findByText('No messages yet');
  await waitUntil(() => isStoredOnDevice(`${buyer.id}_${conversationId}`));
  await app.restart({ path: '/profile' });
  const message = await backend.sendMessage({ conversationId, sender: course.leader });
  await waitUntil(() => isStoredOnDevice(message.id));

  await app.restart({ path: '/inbox', isOnline: false });

  expect(await screen.findByRole('button', { name: /Unread, Mara: / })).toBeOnTheScreen();
});

test('the Inbox removes the stored messages of a chat that the user has left', async () => {
  const { course, buyer, tickets, conversationId, path } = await createCourseChat();
  const message = await backend.storeMessage({ conversationId, sender: course.leader });
  const app = await renderApp({ path, user: buyer });
  await waitUntil(() => isStoredOnDevice(message.id));
  await app.restart({ path: '/profile' });
  await backend.callOperation(buyer, 'cancelTicket', { ticketId: tickets[0].id });

  await pressButton(/^Inbox/);

  await waitFor(async () => expect(await isStoredOnDevice(message.id)).toBe(false));
});

test('a muted chat does not count in the tab badge', async () => {
  const { course, buyer, conversationId } = await createCourseChat();
  await backend.sendMessage({ conversationId, sender: course.leader });
  await renderApp({ path: '/inbox', user: buyer });

  await userEvent.longPress(await screen.findByRole('button', { name: /Unread/ }));
  await userEvent.press(await screen.findByRole('switch', { name: 'Mute' }));
  await pressButton('Close');

  await screen.findByRole('button', { name: /Unread, Muted/ });
  expect(screen.getByLabelText('Inbox')).toBeOnTheScreen();
});

test('the Inbox reports a message that was not sent', async () => {
  const { leader, provider, path } = await createDirectChat();
  await renderApp({ path, user: leader });
  await screen.findByText('Say hello');
  await backend.blockUser({ user: provider, blockedUser: leader });

  await sendText('Is there a sink?');
  await pressButton('Back');

  expect(await screen.findByText('A message was not sent')).toBeOnTheScreen();
});
