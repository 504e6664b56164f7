import { operations } from '../../functions/operations.js';
import { createTestContext } from '../support/createTestContext.js';
import { createFixture } from './createFixture.js';
import { createInvalidInputs, createUnusualInputs } from './inputVariants.js';
import { ACTORS, OPERATION_TABLE } from './operationTable.js';
import { tryOperation } from './tryOperation.js';

let context;
let fixture;

beforeAll(async () => {
  context = createTestContext();
  fixture = await createFixture(context);
});

test('has an entry for every operation', () => {
  expect(Object.keys(OPERATION_TABLE).sort()).toEqual([...operations.keys()].sort());
});

describe.each(Object.keys(OPERATION_TABLE))('%s', (name) => {
  const [allowedActors, createInput] = OPERATION_TABLE[name];

  /** Returns the variants whose outcome is not among `expectedOutcomes`. */
  async function findUnexpectedOutcomes(variants, expectedOutcomes) {
    const actor = fixture.actors[allowedActors[0]];
    const unexpectedOutcomes = [];
    for (const { path, input } of variants) {
      const outcome = await tryOperation(context, { actor, name, input });
      if (!expectedOutcomes.includes(outcome)) unexpectedOutcomes.push({ path, outcome });
    }
    return unexpectedOutcomes;
  }

  test('accepts exactly the expected actors', async () => {
    const outcomes = {};
    for (const actorName of ACTORS) {
      const call = { actor: fixture.actors[actorName], name, input: createInput(fixture) };
      outcomes[actorName] = await tryOperation(context, call);
    }

    expect(outcomes).toEqual(
      Object.fromEntries(
        ACTORS.map((actor) => [actor, allowedActors.includes(actor) ? 'accepted' : 'refused']),
      ),
    );
  });

  test('refuses wrong types and oversized values before any commit', async () => {
    const variants = createInvalidInputs(createInput(fixture));

    expect(await findUnexpectedOutcomes(variants, ['refused'])).toEqual([]);
  });

  test('throws only coded errors for missing fields, unknown ids and extreme values', async () => {
    const variants = createUnusualInputs(createInput(fixture));

    expect(await findUnexpectedOutcomes(variants, ['accepted', 'refused'])).toEqual([]);
  });
});
