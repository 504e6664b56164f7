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

async function listStoredBodies() {
  const messages = await backend.listDocuments('messages');
  return messages.sort((first, second) => first.sentAt - second.sentAt).map(({ body }) => body);
}

test('the last refund ends access and removes the stored messages', async () => {
  const { course, buyer, tickets, conversationId, path } = await createCourseChat();
  await renderApp({ path, user: buyer });
  await screen.findByText('Say hello');
  const message = await backend.sendMessage({ conversationId, sender: course.leader });
  await screen.findByText('Mara Keller · Course leader');
  await waitUntil(() => isStoredOnDevice(message.id));

  await backend.callOperation(buyer, 'cancelTicket', { ticketId: tickets[0].id });

  expect(await screen.findByText("You're not in this chat")).toBeOnTheScreen();
  await waitUntil(async () => !(await isStoredOnDevice(message.id)));
});

test('a broadcast is set apart in the chat and pushed to the participant', async () => {
  const { course, buyer, path } = await createCourseChat();
  await renderApp({ path, user: course.leader });

  await pressButton('Broadcast message');
  await userEvent.paste(await screen.findByLabelText('Your message'), 'Use the side door');
  await pressButton('Send broadcast');

  expect(await screen.findByLabelText(/^Broadcast, You, Use the side door/)).toBeOnTheScreen();
  await waitUntil(async () =>
    (await backend.listPushMessages(buyer)).some(({ body }) => body === 'Use the side door'),
  );
});

test("blocking hides a sender's messages until they are unblocked", async () => {
  const { course, buyer, conversationId, path } = await createCourseChat();
  await backend.sendMessage({ conversationId, sender: buyer, body: 'Buy my watches' });
  await renderApp({ path, user: course.leader });

  await userEvent.longPress(await screen.findByRole('button', { name: /Buy my watches/ }));
  await pressButton('Block Jonas Neumann');
  await pressButton('Block');
  await screen.findByText('Jonas Neumann is blocked');
  await waitFor(() => expect(screen.queryByText('Buy my watches')).not.toBeOnTheScreen());

  await pressButton('Back');
  await pressButton('Blocked people');
  await pressButton('Unblock Jonas Neumann');
  await screen.findByText('Nobody is blocked');
  await pressButton('Back');
  expect(await screen.findByText('Jonas: Buy my watches')).toBeOnTheScreen();
});

test("a former member's message can be reported", async () => {
  const { course, buyer, conversationId, path } = await createCourseChat();
  const message = await backend.storeMessage({ conversationId, sender: buyer, senderName: null });
  await renderApp({ path, user: course.leader });
  await userEvent.longPress(await screen.findByRole('button', { name: /^Former member, / }));
  await pressButton('Report');
  await userEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));

  await pressButton('Send report');

  await screen.findByText('Thank you. Our team will look at it.');
  expect(await backend.listDocuments('reports')).toMatchObject([{ targetId: message.id }]);
});

test('queued messages arrive in order after a rename on another device', async () => {
  const { buyer, path } = await createCourseChat();
  const app = await renderApp({ path, user: buyer });
  await screen.findByText('Say hello');
  await app.setOnline(false);
  await sendText('First');
  await sendText('Second');
  await backend.updateDocument(`users/${buyer.id}`, { displayName: 'Jonas Berg' });

  await app.setOnline(true);

  await screen.findByLabelText(/^You, Second, .*, Sent$/);
  expect(await listStoredBodies()).toEqual(['First', 'Second']);
});

test('a direct message fails during a block and is sent by a retry afterwards', async () => {
  const { leader, provider, path } = await createDirectChat();
  await renderApp({ path, user: leader });
  await screen.findByText('Say hello');
  await backend.blockUser({ user: provider, blockedUser: leader });

  await sendText('Is there a sink?');
  await pressButton(/Is there a sink\?, .*, Not sent$/);
  await backend.unblockUser({ user: provider, blockedUser: leader });
  await pressButton('Try again');

  expect(await screen.findByLabelText(/Is there a sink\?, .*, Sent$/)).toBeOnTheScreen();
});

test('earlier messages load only on request, without a gap after a new message', async () => {
  const { course, buyer, conversationId, path } = await createCourseChat();
  const spammer = await backend.createUser();
  await backend.blockUser({ user: buyer, blockedUser: spammer });
  // Hidden messages fill the page, so that the list renders every remaining row.
  const senders = [course.leader, course.leader, ...Array(29).fill(spammer)];
  for (const [index, sender] of senders.entries()) {
    await backend.storeMessage({ conversationId, sender, body: `Message ${index}` });
  }
  await renderApp({ path, user: buyer });
  await screen.findByText('Message 1');
  expect(screen.queryByText('Message 0')).toBeNull();

  await pressButton('Show earlier messages');
  await screen.findByText('Message 0');
  await backend.storeMessage({ conversationId, sender: course.leader, body: 'Message 31' });

  await screen.findByText('Message 31');
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('50 offline messages arrive once and in order after a restart and a lost connection', async () => {
  const { buyer, path } = await createCourseChat();
  const bodies = Array.from({ length: 50 }, (_, index) => `Message ${index}`);
  const app = await renderApp({ path, user: buyer });
  await screen.findByText('Say hello');
  await app.setOnline(false);
  for (const body of bodies) await sendText(body);
  await app.restart({ path, isOnline: false });
  await screen.findByLabelText(/^You, Message 49, .*, Sending$/);

  await app.setOnline(true);
  await waitUntil(async () => (await listStoredBodies()).length >= 5);
  await app.setOnline(false);
  expect((await listStoredBodies()).length).toBeLessThan(50);
  await app.setOnline(true);

  await screen.findByLabelText(/^You, Message 49, .*, Sent$/, {}, { timeout: 90_000 });
  expect(await listStoredBodies()).toEqual(bodies);
});
