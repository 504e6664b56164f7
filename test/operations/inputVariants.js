// No field accepts these: each has the wrong type or is past every limit.
const INVALID_VALUES = {
  string: [7, { text: 'x' }, 'x'.repeat(5001)],
  number: ['7', 1e15, -1e15],
  boolean: ['true'],
  array: ['x', Array(1001).fill('x')],
  object: ['x', 7],
};

// A field may accept these, but the handler must not break on them.
const UNUSUAL_VALUES = {
  string: [
    undefined,
    null,
    '',
    'unknown-id',
    '../users/x',
    '__name__',
    '\ud800\0',
    '0000-01-01',
    '9999-12-31',
  ],
  number: [undefined, null, 0, -1, 0.5, 90],
  boolean: [undefined, null],
  array: [undefined, null, []],
  object: [undefined, null, {}],
};

function getKind(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `[{ path, input }]`: `input` with one field, at any depth, replaced by one of `values`. */
function createVariants(input, values) {
  return Object.entries(input).flatMap(([key, value]) => {
    if (value === null) return [];
    const replaceField = (newValue) =>
      Array.isArray(input) ? input.with(Number(key), newValue) : { ...input, [key]: newValue };
    const ownVariants = values[getKind(value)].map((newValue) => ({
      path: `${key} = ${JSON.stringify(newValue)?.slice(0, 20)}`,
      input: replaceField(newValue),
    }));
    const nestedVariants = typeof value === 'object' ? createVariants(value, values) : [];
    return [
      ...ownVariants,
      ...nestedVariants.map((variant) => ({
        path: `${key}.${variant.path}`,
        input: replaceField(variant.input),
      })),
    ];
  });
}

export function createInvalidInputs(input) {
  return [{ path: 'input = "x"', input: 'x' }, ...createVariants(input, INVALID_VALUES)];
}

export function createUnusualInputs(input) {
  return createVariants(input, UNUSUAL_VALUES);
}
