import { createEmulatorContext } from '../createEmulatorContext.js';
import { seedDatabase } from '../seed/index.js';
import { runWithoutTriggers } from './emulators.js';
import { PROJECT_ID } from './settings.js';

/** Seeds the running emulators. The seed runs its own jobs, so triggers are off meanwhile. */
export async function seedEmulators() {
  console.log('Seeding the database');
  await runWithoutTriggers(() => seedDatabase(createEmulatorContext({ projectId: PROJECT_ID })));
}
