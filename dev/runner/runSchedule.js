import { runScheduledTasks } from '../../functions/runScheduledTasks.js';
import { createEmulatorContext } from '../createEmulatorContext.js';
import { runCommand } from './processes.js';
import { PROJECT_ID } from './settings.js';

await runCommand(async () => {
  await runScheduledTasks(createEmulatorContext({ projectId: PROJECT_ID }));
});
