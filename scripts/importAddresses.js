import { parseArgs } from 'node:util';

import { STREETS_DIRECTORY } from '../functions/geocoding/dataPaths.js';
import { importAddressFiles } from './geocoding/importAddressFiles.js';

const USAGE = 'Usage: npm run addresses:import -- [--output-directory DIRECTORY] FILE.csv...';

try {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string', default: STREETS_DIRECTORY } },
  });
  if (paths.length === 0) throw new Error(USAGE);

  const { cities, skippedRows } = await importAddressFiles(paths, values['output-directory']);
  for (const { name, streetCount, houseCount } of cities) {
    console.log(`${name}: ${streetCount} streets, ${houseCount} houses`);
  }
  for (const { reason, rowCount, firstRow } of skippedRows) {
    console.warn(`Skipped ${rowCount} rows, first at ${firstRow}: ${reason}`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
