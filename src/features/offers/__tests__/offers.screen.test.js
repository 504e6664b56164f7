import { subDays } from 'date-fns/subDays';

import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import { enterText } from '../../../../test/support/screen/editorSteps.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
} from '../../../../test/support/screen/index.js';

async function submitNewCode(leader, code) {
  await renderApp({ path: '/offers', user: leader });
  await userEvent.press(await screen.findByRole('tab', { name: 'Discount codes' }));
  await pressButton('New code');
  await enterText('Code', code);
  await enterText('Percent off', '15');
  await pressButton('Save code');
}

async function turnOffActiveSwitch() {
  await userEvent.press(await screen.findByRole('switch', { name: 'Active' }));
}

async function createEndedCourse() {
  backend.clock.setTime(subDays(new Date(), 30));
  const course = await backend.createPublishedCourse({ title: 'Summer glazing' });
  backend.clock.setTime(null);
  await backend.updateDocument(`sessions/${course.sessions[0].id}`, { status: 'done' });
  return course;
}

test('lists a created code in upper case', async () => {
  await submitNewCode(await backend.createVerifiedLeader(), ' spring15 ');

  expect(await screen.findByRole('button', { name: 'SPRING15' })).toHaveTextContent(/Active.*−15%/);
});

test('refuses a duplicate code at its field', async () => {
  const leader = await backend.createVerifiedLeader();
  await backend.createDiscountCode({ leader, code: 'CLAY10' });

  await submitNewCode(leader, 'clay10');

  expect(await screen.findByText(/^You already have this code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Percent off')).toHaveDisplayValue('15');
});

test('deactivates a used code', async () => {
  const course = await backend.createPublishedCourse();
  const discountCode = await backend.createDiscountCode({ leader: course.leader, maxUses: 5 });
  await backend.createPaidOrder({ course, discountCode });
  await renderApp({ path: '/offers?tab=codes', user: course.leader });
  await pressButton('1 of 5 used');

  await turnOffActiveSwitch();
  await pressButton('Save code');

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  expect(await backend.listDocuments('discountCodes')).toMatchObject([{ active: false, uses: 1 }]);
});

test('creates a pass for the chosen course', async () => {
  const course = await backend.createPublishedCourse({ title: 'Raku firing' });
  await renderApp({ path: '/offers', user: course.leader });
  await pressButton('New pass');
  await pressButton('Course');
  await userEvent.press(await screen.findByRole('radio', { name: /^Raku firing/ }));
  await enterText('Price', '149,50');

  await pressButton('Save pass');

  expect(await screen.findByText('10 visits in 180 days')).toBeOnTheScreen();
  expect(await backend.listDocuments('passes')).toMatchObject([
    { courseId: course.id, priceCents: 14950, active: true },
  ]);
});

describe('the courses of a new pass', () => {
  test('include drafts and published courses, but no ended course', async () => {
    const { leader } = await createEndedCourse();
    await backend.createPublishedCourse({ leader, title: 'Raku firing' });
    await backend.createDraftCourse({ leader, title: 'Porcelain' });
    await renderApp({ path: '/offers/pass', user: leader });

    await pressButton('Course');

    await screen.findByRole('radio', { name: /^Raku firing/ });
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect(screen.getByRole('radio', { name: /^Porcelain/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Summer glazing/ })).toBeNull();
  });

  test('show the empty state if every course has ended', async () => {
    const { leader } = await createEndedCourse();
    await renderApp({ path: '/offers/pass', user: leader });

    await pressButton('Course');

    expect(await screen.findByText('No upcoming courses')).toBeOnTheScreen();
  });

  test('include an ended course that is already selected', async () => {
    const course = await createEndedCourse();
    await renderApp({ path: `/offers/pass?courseId=${course.id}`, user: course.leader });

    await pressButton('Course');

    const option = await screen.findByRole('radio', { name: 'Summer glazing', checked: true });
    expect(option).toHaveTextContent(/No upcoming dates/);
  });
});

test('deactivates a sold pass', async () => {
  const course = await backend.createPublishedCourse();
  await backend.createPassPurchase({ pass: await backend.createPass({ course }) });
  await renderApp({ path: '/offers', user: course.leader });
  await pressButton('1 sold');

  await turnOffActiveSwitch();
  await pressButton('Save pass');

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  expect(await backend.listDocuments('passes')).toMatchObject([{ active: false, soldCount: 1 }]);
});
