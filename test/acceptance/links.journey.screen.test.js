import { act } from '@testing-library/react-native';

import { backend, renderApp, screen } from '../support/screen/index.js';

const LINK_PREFIX = 'https://links.example/getCoursePage/';

afterEach(() => jest.restoreAllMocks());

test('a shared link starts the app at its course', async () => {
  const course = await backend.createPublishedCourse({ title: 'Sunrise vinyasa' });

  await renderApp({ path: `${LINK_PREFIX}${course.id}` });

  expect(await screen.findByLabelText('Share course')).toBeOnTheScreen();
  expect(screen).toHavePathname(`/course/${course.id}`);
});

test('a shared link opens its course in the running app', async () => {
  const course = await backend.createPublishedCourse({ title: 'Sunrise vinyasa' });
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp({ path: '/' });
  await screen.findByText('Sunrise vinyasa');

  const [, receiveUrl] = addEventListener.mock.lastCall;
  await act(() => receiveUrl({ url: `${LINK_PREFIX}${course.id}` }));

  expect(await screen.findByLabelText('Share course')).toBeOnTheScreen();
  expect(screen).toHavePathname(`/course/${course.id}`);
});
