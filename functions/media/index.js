import { getPhoto } from './getPhoto.js';

export const httpHandlers = { getPhoto };
