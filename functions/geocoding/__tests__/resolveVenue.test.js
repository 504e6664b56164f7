import { resolveVenue } from '../resolveVenue.js';

const BERLIN_PIN = { lat: 52.5011, lng: 13.4206 };

function resolveTestVenue(overrides) {
  const venue = { street: 'Oranienstr. 25', postcode: '10999', city: 'berlin', pin: null };
  return resolveVenue({ ...venue, ...overrides }, { streetsDirectory: 'missing-directory' });
}

describe('resolveVenue', () => {
  test('uses a nearby pin as the confirmed position', async () => {
    expect(await resolveTestVenue({ pin: BERLIN_PIN })).toEqual({
      address: 'Oranienstraße 25, 10999 Berlin',
      city: 'Berlin',
      lat: 52.5011,
      lng: 13.4206,
      timeZone: 'Europe/Berlin',
      precision: 'postcode',
      isConfirmed: true,
    });
  });

  test('leaves postcode precision unconfirmed without a pin', async () => {
    expect(await resolveTestVenue({ pin: null })).toMatchObject({ isConfirmed: false });
  });

  test('selects the candidate nearest to the pin', async () => {
    const pin = { lat: 45.58, lng: 9.94 };
    const venue = await resolveTestVenue({ postcode: '', city: 'Cologne', pin });
    expect(venue.timeZone).toBe('Europe/Rome');
  });

  test('rejects a pin in another city', async () => {
    await expect(resolveTestVenue({ pin: { lat: 53.55, lng: 9.99 } })).rejects.toMatchObject({
      code: 'pin-too-far',
      details: { field: 'pin', limit: 30 },
    });
  });

  test.each([
    ['city', { city: 'Nirgendwohausen' }],
    ['postcode', { postcode: '20095' }],
  ])('names the field %s when it has no match', async (field, overrides) => {
    await expect(resolveTestVenue(overrides)).rejects.toMatchObject({
      code: 'address-not-found',
      details: { field },
    });
  });
});
