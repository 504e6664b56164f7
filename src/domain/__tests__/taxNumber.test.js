import { taxNumberSchema } from '../taxNumber.js';

test.each(['14/123/45678', 'DE136695976', 'de 136 695 976', 'ATU13585627'])(
  'accepts %s',
  (text) => {
    expect(taxNumberSchema.safeParse(text).success).toBe(true);
  },
);

test.each(['DE136695977', 'DE1366'])('rejects the VAT id %s', (text) => {
  expect(taxNumberSchema.safeParse(text).error.issues[0].message).toBe('invalid-vat-id');
});
