import { once } from 'node:events';
import { utimesSync, watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { TEST_LOGINS } from '../testLogins.js';
import { BACK_OFFICE_URL, startBackOffice } from './backOffice.js';
import { startEmulators, warmUpFunctions } from './emulators.js';
import { startMetro, waitForMetro } from './metro.js';
import { assertPortsFree } from './prerequisites.js';
import { CommandError, runCommand, runNodeProcess } from './processes.js';
import { seedEmulators } from './seed.js';
import { PORTS, ROOT_DIRECTORY } from './settings.js';

const SCHEDULE_INTERVAL_MS = 60_000;
const FUNCTIONS_SOURCE_DIRECTORIES = [
  'functions',
  'src/domain',
  'src/i18n',
  'dev/fakes',
  'dev/factories',
];

function getLanAddress() {
  const lanAddress =
    process.env.STUDIOLO_LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanAddress) {
    throw new CommandError(
      'No IPv4 LAN address found: join a network or set STUDIOLO_LAN_ADDRESS.',
    );
  }
  return lanAddress;
}

// The emulator watches only dev/functions, so a change to its imports must touch the entry file.
function reloadFunctionsOnChange() {
  const entryPath = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');
  for (const directory of FUNCTIONS_SOURCE_DIRECTORIES) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .on('change', () => utimesSync(entryPath, new Date(), new Date()))
      .on('error', (error) => console.warn(`Watching ${directory} failed: ${error.message}`));
  }
}

// The emulator never fires onSchedule. A new process for each run loads the current code.
async function runScheduleTimer() {
  for (;;) {
    await delay(SCHEDULE_INTERVAL_MS);
    await runNodeProcess(['dev/runner/runSchedule.js']);
  }
}

function printSummary(lanAddress) {
  console.log('\nStudiolo is running. Ctrl-C stops everything.\n');
  console.log(`  Browser preview  http://localhost:${PORTS.metro}`);
  if (lanAddress) console.log(`  Phone            http://${lanAddress}:${PORTS.metro}`);
  console.log(`  Back office      ${BACK_OFFICE_URL}`);
  console.log('\nTest logins\n');
  for (const [role, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(16)} ${email}  ${password}`);
  }
  console.log();
}

async function rejectOnExit(name, child) {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new CommandError(`${name} exited with code ${exitCode}`);
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? getLanAddress() : undefined;

  await assertPortsFree(['metro', 'backOffice']);
  const emulatorProcess = await startEmulators({ lanAddress, shouldReload: true });
  await seedEmulators();
  await warmUpFunctions();
  reloadFunctionsOnChange();
  const viteProcess = await startBackOffice({ shouldReload: true });
  const metroProcess = startMetro({ lanAddress, stdio: 'inherit' });
  const processExits = [
    rejectOnExit('firebase', emulatorProcess),
    rejectOnExit('Metro', metroProcess),
    rejectOnExit('Vite', viteProcess),
  ];

  await Promise.race([...processExits, waitForMetro()]);
  printSummary(lanAddress);
  await Promise.race([...processExits, runScheduleTimer()]);
});
