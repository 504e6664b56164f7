import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The deployed bundle has a copy of data/ beside it, so this URL resolves in both layouts.
const DATA_DIRECTORY = fileURLToPath(new URL('./data/', import.meta.url));

export const PLACE_INDEX_PATH = join(DATA_DIRECTORY, 'places.json');
export const STREETS_DIRECTORY = join(DATA_DIRECTORY, 'streets');
