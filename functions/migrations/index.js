import { startMigrations } from './startMigrations.js';

export const scheduledTasks = { startMigrations };
