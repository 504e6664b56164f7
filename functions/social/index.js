import { alertFollowers } from './alertFollowers.js';

export const jobs = { alertFollowers };
