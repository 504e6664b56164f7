import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { parse } from 'csv-parse';

const REQUIRED_COLUMNS = ['lon', 'lat', 'number', 'street'];
const REPLACEMENT_CHARACTER = '\uFFFD';

function normalizeHeader(header) {
  const columns = header.map((name) => name.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(
      `header lacks the columns ${missingColumns.join(', ').toUpperCase()}; ` +
        'expected a comma-separated OpenAddresses CSV with the header in its first line',
    );
  }
  return columns;
}

/** Streams an OpenAddresses CSV as `{ line, lat, lng, houseNumber, street, postcode, city }`. */
export async function* readAddressFile(path) {
  const parser = parse({
    bom: true,
    columns: normalizeHeader,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  // pipeline destroys the parser with a read error, so the loop below throws it.
  for await (const { record, info } of pipeline(createReadStream(path), parser, () => {})) {
    const { lat, lon, number, street, postcode = '', city = '' } = record;
    if (`${street}${city}`.includes(REPLACEMENT_CHARACTER)) {
      throw new Error(`line ${info.lines} is not valid UTF-8; save the file as UTF-8`);
    }
    yield {
      line: info.lines,
      lat: Number(lat || NaN),
      lng: Number(lon || NaN),
      houseNumber: number,
      street: street.normalize().replace(/\s+/g, ' ').trim(),
      postcode: postcode.trim(),
      city: city.trim(),
    };
  }
}
