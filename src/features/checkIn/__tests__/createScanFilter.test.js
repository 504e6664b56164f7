import { createScanFilter } from '../createScanFilter.js';

test('ignores a code for as long as it stays in view', () => {
  const isNewScan = createScanFilter();

  const results = [0, 1500, 3000, 4500].map((timeMs) => isNewScan('a', timeMs));

  expect(results).toEqual([true, false, false, false]);
});

test('accepts a code again after it was out of view for over 2 seconds', () => {
  const isNewScan = createScanFilter();
  isNewScan('a', 0);

  expect(isNewScan('a', 2001)).toBe(true);
});

test('accepts each of two codes that alternate in view once', () => {
  const isNewScan = createScanFilter();

  const results = ['a', 'b', 'a', 'b'].map((text, index) => isNewScan(text, index * 100));

  expect(results).toEqual([true, true, false, false]);
});
