import { act, screen, userEvent } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';

import { waitUntil } from '../waitUntil.js';
import { backend } from './backend.js';
import { pressButton } from './bookingSteps.js';
import { renderApp } from './renderApp.js';

export function openEditor(course, step = 'review') {
  return renderApp({
    path: `/course-editor?courseId=${course.id}&step=${step}`,
    user: course.leader,
  });
}

/** Presses `buttonName` on the review, and returns the course as saved. */
export async function saveCourse(buttonName) {
  await pressButton(buttonName);
  await waitUntil(() => screen.getPathname().startsWith('/my-courses/'));
  return backend.readDocument(screen.getPathname().replace('/my-courses/', 'courses/'));
}

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** `date` is "YYYY-MM-DD". */
export async function pickDate(app, label, date) {
  await pressButton(label);
  await screen.findByTestId('date-time-picker');
  await act(() => app.services.datePicker.pickDate(parseISO(date)));
  await pressButton('Done');
}

/** Presses Continue and waits for the step with `nextTitle`. */
export async function continueTo(nextTitle) {
  await pressButton('Continue');
  await screen.findByRole('heading', { name: nextTitle });
}

export async function completeDetails(title = 'Sunrise vinyasa') {
  await enterText('Title', title);
  await pressControl('radio', 'Yoga');
  await enterText('Description', 'A calm flow for all levels.');
  await continueTo('Show your course');
}

/** Fills the steps of a new course up to the venue, with a weekly rule at 18:00 for one hour. */
export async function completeStepsBeforeVenue(app, { startDate, endDate }) {
  await completeDetails();
  await continueTo('When is it?');
  await pressControl('tab', 'Weekly');
  await pickDate(app, 'First date', startDate);
  await pickDate(app, 'Last date', endDate);
  await continueTo('Where is it?');
}

export async function enterAddress({ postcode = '10999', city = 'Berlin' } = {}) {
  await enterText('Street and number', 'Oranienstraße 25');
  await enterText('Postcode', postcode);
  await enterText('City', city);
}

/** Chooses "Large hall" from the search results of the venue step. */
export async function chooseRoom(buttonName = 'Choose this room') {
  await pressButton(/^Large hall/);
  await screen.findByRole('heading', { name: 'House rules' });
  await pressButton(buttonName);
}
