import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  completeDetails,
  enterText,
  openEditor,
  pickDate,
  saveCourse,
} from '../../../../test/support/screen/editorSteps.js';
import {
  backend,
  pressHardwareBack,
  renderApp,
  screen,
} from '../../../../test/support/screen/index.js';
import { addDaysToDate } from '../../../domain/dates.js';

async function openNewCourse() {
  return renderApp({ path: '/course-editor', user: await backend.createVerifiedLeader() });
}

describe('a new course', () => {
  test('names invalid input at its field and keeps the rest', async () => {
    await openNewCourse();
    await enterText('Title', 'a'.repeat(101));
    await enterText('Description', 'A calm flow.');

    await pressButton('Continue');

    await screen.findByText('Check the marked fields.');
    expect(screen.getByLabelText('Title')).toHaveProp(
      'accessibilityHint',
      'Use at most 100 characters.',
    );
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('A calm flow.');
  });

  test('resumes at the same step after a restart', async () => {
    const app = await openNewCourse();
    await completeDetails('Evening yin');

    await app.restart({ path: '/course-editor', isOnline: false });
    await screen.findByRole('heading', { name: 'Show your course' });
    await pressButton('Back');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Evening yin');
  });

  test('goes one step back on the hardware back button', async () => {
    await openNewCourse();
    await completeDetails();

    await pressHardwareBack();

    expect(await screen.findByRole('heading', { name: 'What will you teach?' })).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  test('needs verification', async () => {
    const leader = await backend.createUser({ roles: ['leader'] });

    await openEditor(await backend.createDraftCourse({ leader }));

    await screen.findByRole('button', { name: 'Open verification' });
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('needs a connection', async () => {
    const app = await openEditor(await backend.createDraftCourse());
    await screen.findByRole('button', { name: 'Publish', disabled: false });

    await app.setOnline(false);

    expect(
      await screen.findByRole('button', { name: 'Publish', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('a published course', () => {
  test('states the consequence of a new time for sold tickets', async () => {
    const course = await backend.createPublishedCourse();
    await backend.createPaidOrder({ course, quantity: 2 });
    await openEditor(course, 'schedule');
    await pressButton('Increase Duration');
    await pressButton('Review course');

    await pressButton('Save changes');

    await screen.findByText(/^This affects 2 sold tickets/);
    expect((await saveCourse('Save and notify')).schedule.durationMinutes).toBe(105);
  });

  test('opens the step of a capacity that the server refuses', async () => {
    const course = await backend.createPublishedCourse();
    await backend.createPaidOrder({ course, quantity: 3 });
    await openEditor(course, 'price');
    await enterText('Spots', '2');
    await pressButton('Review course');

    await pressButton('Save changes');

    expect(
      await screen.findByText('One date already has 3 booked. Enter at least 3.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Spots')).toHaveDisplayValue('2');
  });

  test('is duplicated as a draft with new dates', async () => {
    const course = await backend.createPublishedCourse();
    const startDate = addDaysToDate(course.schedule.startDate, 10);
    const app = await renderApp({
      path: `/course-editor?duplicateOf=${course.id}`,
      user: course.leader,
    });
    await pressButton('Continue');
    await screen.findByRole('heading', { name: 'Show your course' });
    await pressButton('Continue');
    await pickDate(app, 'Date', startDate);
    await pressButton('Continue');
    await screen.findByRole('heading', { name: 'Where is it?' });
    await pressButton('Continue');
    await pressButton('Review course');

    const duplicate = await saveCourse('Save draft');

    expect(duplicate).toMatchObject({
      title: course.title,
      status: 'draft',
      schedule: { startDate },
    });
  });
});
