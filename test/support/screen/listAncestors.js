/** Returns the ancestors of a rendered `element`, nearest first. */
export function listAncestors(element) {
  const ancestors = [];
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    ancestors.push(ancestor);
  }
  return ancestors;
}
