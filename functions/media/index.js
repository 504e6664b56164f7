import { deleteUnusedPhotos } from './deleteUnusedPhotos.js';
import { getPhoto } from './getPhoto.js';

export const jobs = { deleteUnusedPhotos };

export const httpHandlers = { getPhoto };
