import fc from 'fast-check';

import { createEmulatorContext } from '../../dev/createEmulatorContext.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createMemoryStore } from '../../dev/fakes/stores.js';
import { auditDatabase } from '../../scripts/audit/auditDatabase.js';
import { OperationError } from '../../src/domain/errors.js';
import { clearEmulators } from '../support/clearEmulators.js';
import { createTestProjectId } from '../support/createTestProjectId.js';
import { HOUR_MS, MINUTE_MS } from '../support/durations.js';
import { buyerCommands } from './buyerCommands.js';
import { drainSystem } from './drainSystem.js';
import { isInjectedFault, withFault } from './faults.js';
import { findViolations } from './findViolations.js';
import { createModel } from './model.js';
import { sellerCommands } from './sellerCommands.js';
import { systemCommands } from './systemCommands.js';

const COMMANDS = { ...buyerCommands, ...sellerCommands, ...systemCommands };
const CONCURRENT_COMMAND_COUNT = 4;
const AUDIT_INTERVAL_STEPS = 10;
// Mostly shorter than a hold. A run of 50 steps covers about two weeks, and crosses New Year.
const STEP_DURATIONS_MS = [
  0,
  0,
  MINUTE_MS,
  5 * MINUTE_MS,
  16 * MINUTE_MS,
  3 * HOUR_MS,
  45 * HOUR_MS,
];
const START_TIME = '2027-12-24T09:00:00Z';

function createFixedArray(arbitrary, length) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

const faultArbitrary = fc.record({
  type: fc.constantFrom('timeout', 'crash'),
  stepIndex: fc.integer({ min: 1, max: 10 }),
});

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMANDS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choices: createFixedArray(fc.nat(1000), 4),
  fault: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, faultArbitrary),
});

const stepArbitrary = fc.record({
  commands: createFixedArray(commandArbitrary, CONCURRENT_COMMAND_COUNT),
  durationMs: fc.constantFrom(...STEP_DURATIONS_MS),
});

function assertNoViolations(violations) {
  if (violations.length > 0) throw new Error(violations.join('\n'));
}

async function runCommand(context, model, { name, choices, fault }) {
  const [, runNamedCommand] = COMMANDS[name];
  try {
    await runNamedCommand(withFault(context, fault), model, choices);
  } catch (error) {
    if (!(error instanceof OperationError) && !isInjectedFault(error)) throw error;
  }
}

async function runSteps(context, steps) {
  const model = await createModel(context);
  for (const [index, { commands, durationMs }] of steps.entries()) {
    await Promise.all(commands.map((command) => runCommand(context, model, command)));
    context.clock.advance(durationMs);
    if (index % AUDIT_INTERVAL_STEPS === 0) assertNoViolations(await auditDatabase(context));
  }
  await drainSystem(context, model);
  assertNoViolations(await findViolations(context, model));
}

async function runOnEmptyDatabase(steps) {
  const projectId = createTestProjectId();
  const unexpectedErrors = [];
  const context = createEmulatorContext({
    projectId,
    clock: createFakeClock(START_TIME),
    createStore: createMemoryStore,
    logger: {
      error(message, error) {
        if (isInjectedFault(error) || error.code === 'contention') return;
        unexpectedErrors.push(`${message}: ${error.stack}`);
      },
    },
  });
  try {
    await runSteps(context, steps);
    assertNoViolations(unexpectedErrors);
  } finally {
    await context.db.terminate();
    await clearEmulators(projectId);
  }
}

/**
 * Runs `operationCount` generated commands on an empty database, and throws on a violation. The
 * seed fixes the commands and faults, but not how concurrent commands interleave.
 */
export async function runSimulation({ seed, operationCount }) {
  const stepCount = Math.ceil(operationCount / CONCURRENT_COMMAND_COUNT);
  const [steps] = fc.sample(fc.noBias(createFixedArray(stepArbitrary, stepCount)), {
    seed,
    numRuns: 1,
  });
  try {
    await runOnEmptyDatabase(steps);
  } catch (error) {
    throw new Error(`simulation failed with seed ${seed}:\n${error.message}`, { cause: error });
  }
}
