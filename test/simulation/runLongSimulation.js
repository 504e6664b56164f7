import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { DATABASE_EMULATORS, startEmulators } from '../../dev/runner/emulators.js';
import { runCommand } from '../../dev/runner/processes.js';
import { runSimulation } from './simulation.js';

// Each run has its own database and seed, so that a failure reproduces in one short run.
const OPERATIONS_PER_RUN = 200;
// A run mostly waits for the emulator's lock timeouts, so runs overlap well.
const CONCURRENT_RUN_COUNT = 8;

const { values } = parseArgs({
  options: {
    operations: { type: 'string', default: '20000' },
    seed: { type: 'string', default: String(randomInt(1_000_000)) },
  },
});

async function runAndReport(seed) {
  try {
    await runSimulation({ seed, operationCount: OPERATIONS_PER_RUN });
    console.log(`ok   seed ${seed}`);
    return true;
  } catch (error) {
    console.log(`FAIL seed ${seed}`, error.cause);
    console.log(
      `Repeat with: npm run simulate -- --seed ${seed} --operations ${OPERATIONS_PER_RUN}`,
    );
    return false;
  }
}

await runCommand(async () => {
  await startEmulators({ names: DATABASE_EMULATORS });
  const runCount = Math.ceil(Number(values.operations) / OPERATIONS_PER_RUN);
  const seeds = Array.from({ length: runCount }, (_, index) => Number(values.seed) + index);
  const limitConcurrency = pLimit(CONCURRENT_RUN_COUNT);
  const results = await Promise.all(seeds.map((seed) => limitConcurrency(runAndReport, seed)));
  const failureCount = results.filter((isPassed) => !isPassed).length;
  console.log(
    `${runCount * OPERATIONS_PER_RUN} operations, ${failureCount} of ${runCount} runs failed`,
  );
  return failureCount === 0 ? 0 : 1;
});
