import { addressSchema, formatAddress, venueSchema } from '../address.js';

const ADDRESS = { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' };

test('formats an address on one line', () => {
  expect(formatAddress(ADDRESS)).toBe('Oranienstraße 25, 10999 Berlin');
});

test.each(['01067', '1070', '1012 AB', '1100-148', 'D02 X285'])(
  'accepts postcode %s',
  (postcode) => {
    expect(addressSchema.parse({ ...ADDRESS, postcode }).postcode).toBe(postcode);
  },
);

test.each([
  [' ', 'required'],
  ['Berlin', 'invalid-postcode'],
])('rejects postcode "%s" with %s', (postcode, expectedCode) => {
  const { error } = addressSchema.safeParse({ ...ADDRESS, postcode });
  expect(error.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});

test('defaults the name and pin of a venue', () => {
  expect(venueSchema.parse(ADDRESS)).toMatchObject({ name: '', pin: null });
});
