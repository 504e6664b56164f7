// Loads a functions bundle in a process of its own, as Cloud Functions does, and prints as JSON its
// function names with their regions and the response to one operation.
// Usage: node loadProductionFunctions.js <bundlePath> <operationName> <userId>
import { pathToFileURL } from 'node:url';

const [bundlePath, name, uid] = process.argv.slice(2);
const functions = await import(pathToFileURL(bundlePath));
const regions = Object.fromEntries(
  Object.entries(functions).map(([functionName, value]) => [
    functionName,
    value?.__endpoint.region,
  ]),
);
const response = await functions.executeOperation.run({ data: { name }, auth: { uid } }).then(
  (result) => ({ result }),
  (error) => ({ errorCode: error.details?.code, errorMessage: error.message }),
);
console.log(JSON.stringify({ regions, ...response }));
process.exit(0);
