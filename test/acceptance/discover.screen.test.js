import { act } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/fakes/device/createFakeLocation.js';
import {
  backend,
  renderApp,
  screen,
  userEvent,
  waitFor,
  waitUntil,
} from '../support/screen/index.js';

const YOGA = 'Sunrise vinyasa';
const COOKING = 'Fresh pasta by hand';

let yogaCourse;
let cookingCourse;

beforeEach(async () => {
  yogaCourse = await backend.createPublishedCourse({
    title: YOGA,
    categoryId: 'yoga',
    priceCents: 1500,
  });
  cookingCourse = await backend.createPublishedCourse({
    leader: yogaCourse.leader,
    title: COOKING,
    categoryId: 'cooking',
    priceCents: 4000,
  });
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function filterByMaxPrice(text) {
  await pressButton('Filters');
  await userEvent.type(screen.getByLabelText('Max price'), text);
  await pressButton('Show courses');
}

test('check 3: a max price of €20 leaves only the €15 yoga course', async () => {
  await renderApp({ path: '/' });
  await screen.findByText(COOKING);

  await filterByMaxPrice('20');

  await screen.findByText('Up to €20');
  await waitFor(() => expect(screen.queryByText(COOKING)).not.toBeOnTheScreen());
  expect(await screen.findByText(YOGA)).toBeOnTheScreen();
});

describe('Discover', () => {
  test('Clear filters restores the list after a search without a match', async () => {
    await renderApp({ path: '/' });
    await screen.findByText(YOGA);
    await userEvent.type(screen.getByLabelText('Search courses'), 'salsa');
    await screen.findByText('No courses match');

    await pressButton('Clear filters');

    expect(await screen.findByText(YOGA)).toBeOnTheScreen();
  });

  test('asks for a city when location is denied', async () => {
    await renderApp({ path: '/', services: { location: createFakeLocation('denied') } });
    await screen.findByRole('button', { name: 'Open Settings' });

    await userEvent.type(screen.getByLabelText('City or postcode'), 'Berlin');
    await userEvent.press((await screen.findAllByRole('button', { name: /^Berlin/ }))[0]);

    expect(await screen.findByText(YOGA)).toBeOnTheScreen();
  });

  test('shows the last results with a banner after an offline cold start', async () => {
    const app = await renderApp({ path: '/' });
    await screen.findByText(YOGA);

    await app.restart({ path: '/', isOnline: false });

    expect(await screen.findByText(YOGA)).toBeOnTheScreen();
    expect(await screen.findByText(/You're offline\. Showing/)).toBeOnTheScreen();
  });

  test('opens a course from a cluster on the map', async () => {
    await renderApp({ path: '/' });
    await pressButton('Map');
    await pressButton('2 courses');

    await userEvent.press(await screen.findByText(COOKING));

    expect(screen).toHavePathname(`/course/${cookingCourse.id}`);
  });

  test('queries the region that the map moves to', async () => {
    const app = await renderApp({ path: '/' });
    await pressButton('Map');
    await screen.findByRole('button', { name: '2 courses' });
    const munich = { latitude: 48.14, longitude: 11.58, latitudeDelta: 0.1, longitudeDelta: 0.1 };

    await act(async () => app.services.map.moveToRegion(munich));

    expect(await screen.findByText('No courses match')).toBeOnTheScreen();
  });
});

describe('share and save', () => {
  test('shares the link of the course page', async () => {
    const app = await renderApp({ path: `/course/${yogaCourse.id}` });

    await pressButton('Share course');

    expect(app.services.fileSharing.sharedItems).toMatchObject([
      {
        message: 'Sunrise vinyasa on Studiolo',
        url: `${app.services.config.functionsUrl}/getCoursePage/${yogaCourse.id}`,
      },
    ]);
  });

  async function saveYogaCourse() {
    const user = await backend.createUser();
    const app = await renderApp({ path: `/course/${yogaCourse.id}`, user });
    await pressButton('Save course');
    await screen.findByRole('button', { name: 'Remove from saved' });
    await waitUntil(() => backend.readDocument(`savedCourses/${user.id}_${yogaCourse.id}`));
    return app;
  }

  test('removes a course from the saved list', async () => {
    const app = await saveYogaCourse();
    await app.restart({ path: '/saved' });

    await pressButton('Remove Sunrise vinyasa from saved');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('marks a saved course that was cancelled', async () => {
    const app = await saveYogaCourse();
    await backend.callOperation(yogaCourse.leader, 'cancelCourse', { courseId: yogaCourse.id });

    await app.restart({ path: '/saved' });

    expect(await screen.findByRole('button', { name: /Cancelled/ })).toBeOnTheScreen();
  });
});
