import { z } from 'zod';

import { addressSchema } from '../../src/domain/address.js';
import { coordinatesSchema, createOptionalTextSchema } from '../../src/domain/fields.js';
import { MAX_ADDRESS_LENGTH } from '../../src/domain/limits.js';
import { createCandidate } from './candidates.js';
import { describeLocation } from './describeLocation.js';
import { requireMatches } from './resolveVenue.js';
import { searchPlaces } from './searchPlaces.js';

export const operations = {
  searchPlaces: {
    inputSchema: z.object({ text: createOptionalTextSchema(MAX_ADDRESS_LENGTH) }),
    access: 'guest',
    handler: async (context, { text }) => ({ candidates: await searchPlaces(text) }),
  },
  describeLocation: {
    inputSchema: z.object({ coordinates: coordinatesSchema }),
    access: 'guest',
    handler: (context, { coordinates }) => describeLocation(coordinates),
  },
  geocodeVenue: {
    inputSchema: addressSchema,
    access: 'user',
    handler: async (context, address) => ({
      candidates: (await requireMatches(address)).map(createCandidate),
    }),
  },
};
