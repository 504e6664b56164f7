import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, doc, getDocs, query, setDoc, setLogLevel, where } from 'firebase/firestore';

import { createTestProjectId } from '../support/createTestProjectId.js';

/**
 * Stores `documents` (path -> data) before the tests of the calling file. Returns accessors that act
 * as `actor`, which is a userId or 'guest'.
 */
export function setUpRulesTests(documents) {
  const databases = {};
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: createTestProjectId(),
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)),
      );
    });
    databases.guest = environment.unauthenticatedContext().firestore();
  });

  afterAll(() => environment.cleanup());

  function getDatabase(actor) {
    databases[actor] ??= environment.authenticatedContext(actor).firestore();
    return databases[actor];
  }

  return {
    getDatabase,
    getReference: (actor, path) => doc(getDatabase(actor), path),
    listDocuments: (actor, collectionName, field, value) =>
      getDocs(query(collection(getDatabase(actor), collectionName), where(field, '==', value))),
  };
}
