import { findMissingIndexes } from '../findMissingIndexes.js';

const USER_FIELD = { fieldPath: 'userId', order: 'ASCENDING' };
const START_FIELD = { fieldPath: 'start', order: 'DESCENDING' };
const TICKET_INDEX = {
  collectionGroup: 'tickets',
  queryScope: 'COLLECTION',
  fields: [USER_FIELD, START_FIELD],
};

function createUsedIndex(queryScope, fields) {
  return {
    name: 'projects/demo-test/databases/(default)/collectionGroups/tickets/indexes/_',
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: fields.at(-1).order }],
  };
}

test('reports an undeclared composite index once', () => {
  const usedIndex = createUsedIndex('COLLECTION', [USER_FIELD, START_FIELD]);

  expect(findMissingIndexes([usedIndex, usedIndex], {}).indexes).toEqual([TICKET_INDEX]);
});

test('accepts a declared index without the implicit __name__ field', () => {
  const usedIndex = createUsedIndex('COLLECTION', [USER_FIELD, START_FIELD]);

  expect(findMissingIndexes([usedIndex], { indexes: [TICKET_INDEX] }).indexes).toEqual([]);
});

test('reports a single-field collection group index as a field override', () => {
  const usedIndex = createUsedIndex('COLLECTION_GROUP', [USER_FIELD]);

  expect(findMissingIndexes([usedIndex], {}).fieldOverrides).toEqual([
    {
      collectionGroup: 'tickets',
      fieldPath: 'userId',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    },
  ]);
});
