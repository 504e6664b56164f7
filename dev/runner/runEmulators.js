import { once } from 'node:events';

import { DATABASE_EMULATORS, startEmulators } from './emulators.js';
import { CommandError, runCommand } from './processes.js';

await runCommand(async () => {
  const emulatorProcess = await startEmulators({ names: DATABASE_EMULATORS });
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  console.log('Ready. To run Node tests against these emulators:');
  console.log(
    `  export FIRESTORE_EMULATOR_HOST=${FIRESTORE_EMULATOR_HOST} FIREBASE_AUTH_EMULATOR_HOST=${FIREBASE_AUTH_EMULATOR_HOST}`,
  );
  const [exitCode] = await once(emulatorProcess, 'exit');
  throw new CommandError(`firebase exited with code ${exitCode}`);
});
