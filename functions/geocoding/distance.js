import { calculateDistanceKm } from '../../src/domain/geography.js';

/** Returns the item with the lowest `getValue(item)`, or undefined if `items` is empty. */
export function findMinimum(items, getValue) {
  let minimumItem;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}

export function findNearest(items, coordinates) {
  return findMinimum(items, (item) => calculateDistanceKm(item, coordinates));
}
