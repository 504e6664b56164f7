import { OperationError } from '../../../src/domain/errors.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { runBatchedSellerTransaction } from '../batchedTransactions.js';

const COUNTER_PATH = 'counters/counter';

let context;

beforeEach(() => {
  context = createTestContext();
});

function runStep(callback) {
  return runBatchedSellerTransaction(context, 'seller', { paths: [COUNTER_PATH], callback });
}

async function incrementCounter(transaction) {
  const count = ((await transaction.get(COUNTER_PATH))?.count ?? 0) + 1;
  transaction.set(COUNTER_PATH, { count });
  return count;
}

async function writeAndRefuse(transaction) {
  await incrementCounter(transaction);
  transaction.merge('totals/total', { cents: 100 });
  throw new OperationError('sold-out', 'refused after writing');
}

test('a step reads the writes of the earlier steps', async () => {
  const counts = await Promise.all([1, 2, 3].map(() => runStep(incrementCounter)));

  expect(counts).toEqual([1, 2, 3]);
});

test('45 concurrent steps share 3 transactions', async () => {
  const transactions = await Promise.all(
    Array.from({ length: 45 }, () => runStep((transaction) => transaction)),
  );

  expect(new Set(transactions).size).toBe(3);
});

test('only the refused step is rejected', async () => {
  const outcomes = await Promise.allSettled([writeAndRefuse, incrementCounter].map(runStep));

  expect(outcomes).toMatchObject([{ reason: { code: 'sold-out' } }, { value: 1 }]);
});

test('the writes of a refused step are discarded', async () => {
  await Promise.allSettled([incrementCounter, writeAndRefuse].map(runStep));

  expect(await readDocument(context, COUNTER_PATH)).toEqual({ id: 'counter', count: 1 });
  expect(await listDocuments(context, 'totals')).toEqual([]);
});

test('an unexpected error rejects every step of the batch', async () => {
  const failStep = () => Promise.reject(new Error('unexpected'));

  const outcomes = await Promise.allSettled([incrementCounter, failStep].map(runStep));

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('a step cannot query', async () => {
  const result = runStep((transaction) => transaction.query(context.db.collection('counters')));

  await expect(result).rejects.toThrow('a query would miss the writes before the savepoint');
});
