import { signOut } from 'firebase/auth';

import { createFakePushGateway } from '../../../../dev/fakes/device/createFakePushGateway.js';
import { createFakePermission } from '../../../../dev/fakes/device/createFakePermission.js';
import {
  openCheckout,
  payTotal,
  pressButton,
} from '../../../../test/support/screen/bookingSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../../../../test/support/screen/index.js';
import { receivePush } from '../../../../test/support/screen/receivePush.js';

async function createFollowerWithAlert() {
  const leader = await backend.createVerifiedLeader();
  const user = await backend.createUser();
  await backend.followLeader({ user, leader });
  const course = await backend.createPublishedCourse({ leader, title: 'Raku firing' });
  await waitUntil(async () => (await backend.listPushMessages(user)).length > 0);
  return { user, course };
}

async function countUnread(user) {
  return (await backend.listDocuments('notifications', { userId: user.id, isRead: false })).length;
}

describe('following', () => {
  test("the leader's page lists a series once, with the leader's rating", async () => {
    const course = await backend.createRunningCourse({ title: 'Raku firing' });
    await backend.createReview({ course, stars: 4 });

    await renderApp({ path: `/leader/${course.leaderId}` });

    expect(await screen.findByText('4.0 from 1 review')).toBeOnTheScreen();
    expect(screen.getAllByText('Raku firing')).toHaveLength(1);
  });

  test('unfollowing removes the leader from Following', async () => {
    const user = await backend.createUser();
    await backend.followLeader({ user, leader: await backend.createVerifiedLeader() });
    await renderApp({ path: '/following', user });

    await pressButton('Unfollow Mara Keller');

    expect(await screen.findByText("You don't follow anyone yet")).toBeOnTheScreen();
  });
});

describe('push', () => {
  test('the first follow asks for permission and saves the token', async () => {
    const leader = await backend.createVerifiedLeader();
    const user = await backend.createUser();
    const services = {
      pushGateway: { ...createFakePushGateway(), register: async () => 'device-1' },
      localNotifications: {
        ...createFakePermission('undetermined'),
        replaceReminders: async () => {},
        onOpen: () => () => {},
      },
    };
    await renderApp({ path: `/leader/${leader.id}`, user, services });

    await pressButton('Follow Mara Keller');

    const readToken = async () => (await backend.readDocument(`users/${user.id}`)).pushToken;
    expect(await waitUntil(readToken)).toBe('device-1');
  });

  test('signing out removes the token', async () => {
    const user = await backend.createUser();
    const pushGateway = { ...createFakePushGateway(), register: async () => 'device-1' };
    const readToken = async () => (await backend.readDocument(`users/${user.id}`)).pushToken;
    const { services } = await renderApp({ path: '/following', user, services: { pushGateway } });
    await waitUntil(readToken);

    await signOut(services.firebase.auth);

    await waitUntil(async () => (await readToken()) !== 'device-1');
    expect(await readToken()).toBeNull();
  });

  test('the first booking asks for permission', async () => {
    const { services } = await openCheckout(await backend.createPublishedCourse());
    const launchCount = await waitUntil(services.pushGateway.getRegistrationCount);
    services.localNotifications.setPermission('undetermined');

    await payTotal('€20.00');

    await waitUntil(() => services.pushGateway.getRegistrationCount() > launchCount);
    expect(services.pushGateway.getRegistrationCount()).toBe(2);
  });

  test("a cancelled session's holder sees a toast", async () => {
    const course = await backend.createPublishedCourse({ title: 'Raku firing' });
    const { buyer } = await backend.createPaidOrder({ course });
    const app = await renderApp({ path: '/following', user: buyer });
    await screen.findByText("You don't follow anyone yet");

    const sessionId = course.sessions[0].id;
    await backend.callOperation(course.leader, 'cancelSession', { sessionId });
    await receivePush(app, { user: buyer, title: 'A date of Raku firing is cancelled' });

    expect(await screen.findByText('A date of Raku firing is cancelled')).toBeOnTheScreen();
  });

  test('a push that starts the app opens its subject and is marked as read', async () => {
    const { user, course } = await createFollowerWithAlert();
    const pushGateway = createFakePushGateway();
    pushGateway.emitOpen((await backend.listPushMessages(user))[0]);

    await renderApp({ path: '/', user, services: { pushGateway } });

    expect(await screen.findByRole('heading', { name: 'Raku firing' })).toBeOnTheScreen();
    await waitUntil(async () => (await countUnread(user)) === 0);
    expect(screen).toHavePathname(`/course/${course.id}`);
  });
});

describe('notifications', () => {
  test('opening a notification shows its subject and marks it as read', async () => {
    const { user, course } = await createFollowerWithAlert();
    await renderApp({ path: '/', user });
    await pressButton(/1 unread/);

    await pressButton(/^Unread, New from Mara Keller/);

    await waitUntil(async () => (await countUnread(user)) === 0);
    await waitFor(() => expect(screen).toHavePathname(`/course/${course.id}`));
  });

  test('"Mark all as read" removes the unread marks', async () => {
    const { user } = await createFollowerWithAlert();
    await renderApp({ path: '/notifications', user });

    await pressButton('Mark all as read');

    expect(await screen.findByRole('button', { name: /^New from Mara Keller/ })).toBeOnTheScreen();
  });

  test('a new notification appears in the open list', async () => {
    const { user, course } = await createFollowerWithAlert();
    await renderApp({ path: '/notifications', user });
    await screen.findByText('Raku firing is open for booking.');

    await backend.createPublishedCourse({ leader: course.leader, title: 'Glazing lab' });

    expect(await screen.findByText('Glazing lab is open for booking.')).toBeOnTheScreen();
  });
});

describe('reviews', () => {
  test('an edited review shows in the list of all reviews', async () => {
    const course = await backend.createRunningCourse();
    const { author } = await backend.createReview({ course, text: 'Good.' });
    await renderApp({ path: `/reviews/${course.id}`, user: author });
    await pressButton('Edit your review');
    await userEvent.paste(await screen.findByDisplayValue('Good.'), 'Better every week.');

    await pressButton('Save changes');

    expect(await screen.findByText('Better every week.')).toBeOnTheScreen();
  });

  test("a former member's review can be reported", async () => {
    const course = await backend.createRunningCourse();
    const review = await backend.createReview({ course });
    await backend.updateDocument(`reviews/${review.id}`, { userName: null });
    await renderApp({ path: `/reviews/${course.id}`, user: await backend.createUser() });
    await pressButton('Report the review by Former member');
    await userEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));

    await pressButton('Send report');

    expect(await screen.findByText('Thank you. Our team will look at it.')).toBeOnTheScreen();
    expect(await backend.listDocuments('reports', {})).toMatchObject([{ targetId: review.id }]);
  });
});

test("a guest's link to an unknown course says so", async () => {
  await renderApp({ path: '/course/unknown' });

  expect(await screen.findByText("We couldn't find this course")).toBeOnTheScreen();
});
