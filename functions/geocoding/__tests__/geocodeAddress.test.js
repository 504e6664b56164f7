import { geocodeAddress } from '../geocodeAddress.js';

// Street data that a developer imported must not change these results.
const WITHOUT_STREETS = { streetsDirectory: 'missing-directory' };

async function geocodeLabels(text) {
  const candidates = await geocodeAddress(text, WITHOUT_STREETS);
  return candidates.map((candidate) => candidate.label);
}

describe('geocodeAddress', () => {
  test('returns the position and time zone of a city', async () => {
    expect(await geocodeAddress('Wien')).toEqual([
      {
        label: 'Wien',
        city: 'Wien',
        lat: expect.closeTo(48.21),
        lng: expect.closeTo(16.37),
        timeZone: 'Europe/Vienna',
        precision: 'city',
      },
    ]);
  });

  test('returns postcode precision for a street that is not indexed', async () => {
    const candidates = await geocodeAddress('Oranienstraße 25, 10999 Berlin', WITHOUT_STREETS);
    expect(candidates).toMatchObject([{ city: 'Berlin', precision: 'postcode' }]);
  });

  test.each(['München', 'Muenchen', 'Munchen', 'MUNICH', ' münchen '])(
    'reads "%s" as München',
    async (text) => {
      expect(await geocodeLabels(text)).toEqual(['München']);
    },
  );

  test.each([
    'Oranienstr. 25, 10999 Berlin',
    'Oranienstr.25 10999 berlin',
    'Oranienstraße 25\nD-10999 Berlin\nDeutschland',
    'Oranienstraße 25, 10999 Berlin-Kreuzberg',
    'Oranienstraße 25, Berlin 10999',
    'Oranienstraße 25, 10999',
    'Studio Nord, Oranienstraße 25, 10999 Berlin',
  ])('reads %j as the clean address', async (text) => {
    expect(await geocodeLabels(text)).toEqual(['Oranienstraße 25, 10999 Berlin']);
  });

  test('returns the candidates of an ambiguous name, larger first', async () => {
    expect(await geocodeLabels('Frankfurt')).toEqual(['Frankfurt am Main', 'Frankfurt (Oder)']);
  });

  test('resolves an ambiguous name by its postcode', async () => {
    expect(await geocodeLabels('15230 Frankfurt')).toEqual(['15230 Frankfurt (Oder)']);
  });

  test('accepts an abbreviated qualifier beside a postcode', async () => {
    expect(await geocodeLabels('60311 Frankfurt a. M.')).toEqual(['60311 Frankfurt am Main']);
  });

  test('finds a district by its label', async () => {
    expect(await geocodeLabels('Kreuzberg, Berlin')).toEqual(['Kreuzberg, Berlin']);
  });

  test('returns city precision in a country without indexed postcodes', async () => {
    const [candidate] = await geocodeAddress('Rua Augusta 24, 1100-053 Lisboa', WITHOUT_STREETS);
    expect(candidate).toMatchObject({ precision: 'city', timeZone: 'Europe/Lisbon' });
  });

  test.each([
    ['an unknown city', 'Hauptstraße 1, Nirgendwohausen'],
    ['an unknown city with a known postcode', 'Hauptstraße 1, 10999 Nirgendwohausen'],
    ['the postcode of another city', 'Hauptstraße 1, 10999 Hamburg'],
    ['the postcode of a neighbouring city', 'Hauptstraße 1, 90762 Nürnberg'],
    ['an unknown postcode', 'Hauptstraße 1, 99999 Cologne'],
    ['a street named after a city', 'Berliner Straße 5'],
    ['empty text', ''],
    ['punctuation', ', - ,'],
  ])('returns no candidate for %s', async (description, text) => {
    expect(await geocodeLabels(text)).toEqual([]);
  });
});
