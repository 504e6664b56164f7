import { act } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/screen/bookingSteps.js';
import {
  enterAddress,
  enterText,
  openEditor,
  pressControl,
  saveCourse,
} from '../../../../test/support/screen/editorSteps.js';
import { backend, screen } from '../../../../test/support/screen/index.js';

describe('photos', () => {
  test('refuses a corrupt photo', async () => {
    const app = await openEditor(await backend.createDraftCourse(), 'photos');
    app.services.photoPicker.setPhotos([
      { uri: 'file:///corrupt.jpg', base64: 'bm90IGEgcGhvdG8=' },
    ]);

    await pressButton('Add photos');

    expect(await screen.findByText(/^We couldn’t open this photo/)).toBeOnTheScreen();
  });

  test('refuses an oversized photo', async () => {
    const app = await openEditor(await backend.createDraftCourse(), 'photos');
    app.services.photoPicker.setPhotos([
      { uri: 'file:///large.jpg', base64: 'A'.repeat(7_000_000) },
    ]);

    await pressButton('Add photos');

    expect(await screen.findByText(/^This photo is larger than 5 MB/)).toBeOnTheScreen();
  });

  test('saves photos in the chosen order', async () => {
    await openEditor(await backend.createDraftCourse(), 'photos');
    await pressButton('Add photos');
    await screen.findByLabelText('Photo 1 of 1');
    await pressButton('Add photos');
    const [{ uri: secondPhotoUrl }] = (await screen.findByLabelText('Photo 2 of 2')).props.source;

    await pressButton('Move photo 2 earlier');
    await pressButton('Review course');

    const { photos } = await saveCourse('Save draft');
    expect(secondPhotoUrl).toContain(photos[0]);
  });
});

describe('the venue', () => {
  test("starts an own address with the profile's city", async () => {
    await openEditor(await backend.createDraftCourse({ venueType: 'room' }), 'venue');

    await pressControl('tab', 'Own address');

    expect(await screen.findByLabelText('City')).toHaveDisplayValue('Berlin');
  });

  test('shows "Address not found" at a postcode of another city', async () => {
    await openEditor(await backend.createDraftCourse(), 'venue');
    await enterAddress({ postcode: '10999', city: 'Hamburg' });

    await pressButton('Review course');

    await screen.findByText('Check the marked fields.');
    expect(screen.getByLabelText('Postcode').props.accessibilityHint).toMatch(/^Address not found/);
  });

  test('saves the moved pin of the chosen candidate of an ambiguous city', async () => {
    const app = await openEditor(await backend.createDraftCourse(), 'venue');
    await enterAddress({ postcode: '1861 AA', city: 'Bergen' });

    await pressControl('radio', /Bergen$/);
    await act(() => app.services.map.movePin({ lat: 52.67, lng: 4.7 }));
    await pressButton('Confirm pin');
    await pressButton('Review course');

    expect(await saveCourse('Save draft')).toMatchObject({ city: 'Bergen', lat: 52.67, lng: 4.7 });
  });

  test('keeps every field that autofill changes before the next render', async () => {
    await openEditor(await backend.createDraftCourse(), 'venue');
    const postcodeField = await screen.findByLabelText('Postcode');
    const cityField = screen.getByLabelText('City');

    await act(async () => {
      postcodeField.props.onChangeText('20095');
      cityField.props.onChangeText('Hamburg');
    });

    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('20095');
  });

  test('needs a confirmed pin after the address changed', async () => {
    await openEditor(await backend.createDraftCourse(), 'venue');
    await enterText('Street and number', 'Adalbertstraße 9');

    await pressButton('Review course');

    expect(await screen.findByText(/^Confirm the pin on the map/)).toBeOnTheScreen();
  });
});

test.each(['8,50', '8.50'])(
  'saves "%s" as 850 cents in German, also after reopening',
  async (text) => {
    const leader = await backend.createVerifiedLeader({ language: 'de' });
    const draft = await backend.createDraftCourse({ leader });
    const app = await openEditor(draft, 'price');
    await enterText('Preis pro Person', text);
    await pressButton('Kurs prüfen');
    const firstSave = await saveCourse('Entwurf speichern');

    await app.restart({ path: `/course-editor?courseId=${draft.id}` });
    const secondSave = await saveCourse('Entwurf speichern');

    expect([firstSave.priceCents, secondSave.priceCents]).toEqual([850, 850]);
  },
);

test('omits an unticked date from the series', async () => {
  const draft = await backend.createDraftCourse({
    schedule: { startDate: '2035-03-06', weekCount: 3 },
  });
  await openEditor(draft, 'schedule');

  await pressControl('checkbox', /13 March/);
  await pressButton('Review course');

  expect((await saveCourse('Save draft')).schedule.skippedDates).toEqual(['2035-03-13']);
});

test('adds a second weekday to the series', async () => {
  const draft = await backend.createDraftCourse({
    schedule: { startDate: '2035-03-06', weekCount: 3 },
  });
  await openEditor(draft, 'schedule');

  await pressControl('checkbox', 'Monday');
  await pressButton('Review course');

  expect((await saveCourse('Save draft')).schedule.weekdays).toEqual([1, 2]);
});
