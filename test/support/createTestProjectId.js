import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';

/** Returns a unique emulator project id, and records it for the index check after the run. */
export function createTestProjectId() {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const logPath = process.env.STUDIOLO_PROJECT_ID_LOG;
  if (logPath) appendFileSync(logPath, `${projectId}\n`);
  return projectId;
}
