import { describeLocation } from '../describeLocation.js';
import { searchPlaces } from '../searchPlaces.js';

describe('searchPlaces', () => {
  test.each([
    ['Ber', 'Berlin'],
    ['muen', 'München'],
    ['Vienn', 'Wien'],
    ['Kreuzb', 'Kreuzberg, Berlin'],
    ['Berlin Neuk', 'Neukölln, Berlin'],
    ['1070', '1070 Wien'],
    ['10999 Be', '10999 Berlin'],
  ])('suggests for "%s" first "%s"', async (text, expectedLabel) => {
    const [candidate] = await searchPlaces(text);
    expect(candidate.label).toBe(expectedLabel);
  });

  test('names the country in each language', async () => {
    const [candidate] = await searchPlaces('Wien');
    expect(candidate.countryNames).toEqual({ en: 'Austria', de: 'Österreich' });
  });

  test('returns at most 8 suggestions', async () => {
    expect(await searchPlaces('b')).toHaveLength(8);
  });

  test.each(['', '?', 'Nirgendwohausen'])('returns no suggestion for "%s"', async (text) => {
    expect(await searchPlaces(text)).toEqual([]);
  });
});

describe('describeLocation', () => {
  test('returns the district and its city', async () => {
    expect(await describeLocation({ lat: 52.499, lng: 13.41 })).toEqual({
      label: 'Kreuzberg, Berlin',
      city: 'Berlin',
      timeZone: 'Europe/Berlin',
    });
  });

  test('returns the city where no district is indexed', async () => {
    expect(await describeLocation({ lat: 48.16, lng: 11.55 })).toMatchObject({ label: 'München' });
  });

  test('returns no label outside the index', async () => {
    expect(await describeLocation({ lat: 40.71, lng: -74 })).toMatchObject({ label: null });
  });
});
