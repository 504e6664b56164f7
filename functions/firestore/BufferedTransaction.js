import { assertFound, toDocument } from './documents.js';

/**
 * Wraps a Firestore transaction, which forbids reads after the first write. Writes are buffered
 * until `flush`, and a document read returns the buffered state, so that steps such as "release
 * seats" and "hold seats" compose in one transaction. Paths are strings: `orders/${orderId}`.
 */
export class BufferedTransaction {
  #db;
  #transaction;
  #storedDocuments = new Map();
  #writes = new Map();
  #merges = [];
  #isInSavepoint = false;

  constructor(db, transaction) {
    this.#db = db;
    this.#transaction = transaction;
  }

  /** Reads the paths that this transaction has not read yet in one request. */
  async getAll(paths) {
    const unreadPaths = [...new Set(paths)].filter((path) => !this.#isKnown(path));
    if (unreadPaths.length > 0) {
      const references = unreadPaths.map((path) => this.#db.doc(path));
      (await this.#transaction.getAll(...references)).forEach((snapshot) => this.#store(snapshot));
    }
    return paths.map((path) => this.#getCurrentDocument(path));
  }

  async get(path) {
    const [document] = await this.getAll([path]);
    return document;
  }

  async require(path) {
    return assertFound(await this.get(path), path);
  }

  async requireAll(paths) {
    return (await this.getAll(paths)).map((document, index) => assertFound(document, paths[index]));
  }

  /** The query matches the stored state. Its results include this transaction's buffered writes. */
  async query(query) {
    if (this.#isInSavepoint) throw new Error('a query would miss the writes before the savepoint');
    const { docs } = await this.#transaction.get(query);
    docs.forEach((snapshot) => this.#store(snapshot));
    return docs.map((snapshot) => this.#getCurrentDocument(snapshot.ref.path)).filter(Boolean);
  }

  /** Replaces the document. An `id` property of `document` is not stored. */
  set(path, document) {
    const { id: _id, ...data } = document;
    this.#writes.set(path, { type: 'set', data });
  }

  /** `changes` holds plain values of top-level fields. */
  update(path, changes) {
    const write = this.#writes.get(path) ?? { type: 'update', data: {} };
    if (write.type === 'delete') throw new Error(`cannot update deleted document ${path}`);
    this.#writes.set(path, { type: write.type, data: { ...write.data, ...changes } });
  }

  delete(path) {
    this.#writes.set(path, { type: 'delete' });
  }

  /** Merges `data`, which may hold FieldValue transforms. Reads do not reflect a merge. */
  merge(path, data) {
    this.#merges.push({ path, data });
  }

  /** Runs `callback(this)`, and discards its writes if it throws. `callback` must not query. */
  async runWithSavepoint(callback) {
    const writes = new Map(this.#writes);
    const merges = [...this.#merges];
    this.#isInSavepoint = true;
    try {
      return await callback(this);
    } catch (error) {
      this.#writes = writes;
      this.#merges = merges;
      throw error;
    } finally {
      this.#isInSavepoint = false;
    }
  }

  flush() {
    for (const [path, { type, data }] of this.#writes) {
      const reference = this.#db.doc(path);
      if (type === 'set') this.#transaction.set(reference, data);
      if (type === 'update') this.#transaction.update(reference, data);
      if (type === 'delete') this.#transaction.delete(reference);
    }
    for (const { path, data } of this.#merges) {
      this.#transaction.set(this.#db.doc(path), data, { merge: true });
    }
  }

  #store(snapshot) {
    this.#storedDocuments.set(snapshot.ref.path, toDocument(snapshot));
  }

  #isKnown(path) {
    const writeType = this.#writes.get(path)?.type;
    return this.#storedDocuments.has(path) || writeType === 'set' || writeType === 'delete';
  }

  #getCurrentDocument(path) {
    const write = this.#writes.get(path);
    if (write?.type === 'delete') return null;
    if (write?.type === 'set') return { id: path.split('/').at(-1), ...write.data };
    const storedDocument = this.#storedDocuments.get(path);
    return storedDocument && { ...storedDocument, ...write?.data };
  }
}
