import { isDeepStrictEqual } from 'node:util';

// Firestore appends __name__ itself, in the direction of the last field.
function removeImplicitNameField(fields) {
  const [lastField, nameField] = fields.slice(-2);
  const isImplicit =
    nameField?.fieldPath === '__name__' && nameField.order === (lastField.order ?? 'ASCENDING');
  return isImplicit ? fields.slice(0, -1) : fields;
}

function normalizeIndex({ name, collectionGroup, queryScope, fields }) {
  return {
    collectionGroup: collectionGroup ?? name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope,
    fields: removeImplicitNameField(fields),
  };
}

// A single-field index is declared as a field override, not as a composite index.
function listOverrideIndexes({ collectionGroup, fieldPath, indexes }) {
  return indexes.map(({ queryScope = 'COLLECTION', ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

function createFieldOverride({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] }) {
  return { collectionGroup, fieldPath, indexes: [{ queryScope, ...mode }] };
}

/** Returns the usedIndexes that config lacks, in the format of firestore.indexes.json. */
export function findMissingIndexes(usedIndexes, { indexes = [], fieldOverrides = [] }) {
  const declared = [...indexes.map(normalizeIndex), ...fieldOverrides.flatMap(listOverrideIndexes)];
  const missing = [];
  for (const index of usedIndexes.map(normalizeIndex)) {
    const isKnown = [...declared, ...missing].some((other) => isDeepStrictEqual(other, index));
    if (!isKnown) missing.push(index);
  }
  return {
    indexes: missing.filter(({ fields }) => fields.length > 1),
    fieldOverrides: missing.filter(({ fields }) => fields.length === 1).map(createFieldOverride),
  };
}
