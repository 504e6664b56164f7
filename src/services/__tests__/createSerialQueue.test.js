import { createSerialQueue } from '../createSerialQueue.js';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise(setImmediate);
    events.push('first');
  });
  await enqueueTask(() => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('runs the next task after a rejection', async () => {
  const enqueueTask = createSerialQueue();

  enqueueTask(() => Promise.reject(new Error('first task failed')));

  await expect(enqueueTask(() => 'done')).resolves.toBe('done');
});
