import { selectCover } from '../selectCover.js';

const COVERS = ['first', 'second', 'third'];

describe('selectCover', () => {
  test.each([undefined, null, ''])('returns the first cover when seed is %p', (seed) => {
    expect(selectCover(COVERS, seed)).toBe('first');
  });

  test('maps a seed to a fixed cover', () => {
    expect(selectCover(COVERS, 'b')).toBe('third');
  });

  test('returns every cover for three consecutive ids', () => {
    const seeds = ['course-1', 'course-2', 'course-3'];

    const selectedCovers = seeds.map((seed) => selectCover(COVERS, seed));

    expect(selectedCovers.sort()).toEqual(['first', 'second', 'third']);
  });

  test('returns a cover for a seed of 1,500 characters', () => {
    expect(COVERS).toContain(selectCover(COVERS, 'z'.repeat(1500)));
  });
});
