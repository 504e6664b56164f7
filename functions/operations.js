import { OperationError } from '../src/domain/errors.js';
import { collectFromAreas } from './areas.js';
import { runOperation } from './runOperation.js';

/** Operation name -> `{ inputSchema, access, handler }`. */
export const operations = collectFromAreas('operations');

export async function executeOperation(context, { name, input, caller }) {
  const operation = operations.get(name);
  if (!operation) throw new OperationError('invalid-input', 'name is not a known operation');
  return runOperation(context, operation, { input, caller });
}
