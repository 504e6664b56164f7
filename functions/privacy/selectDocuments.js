/** Returns the query for the documents of a collection whose fields equal `filters`. */
export function selectDocuments({ db }, collectionName, filters) {
  return Object.entries(filters).reduce(
    (query, [field, value]) => query.where(field, '==', value),
    db.collection(collectionName),
  );
}
