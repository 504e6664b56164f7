import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { geocodeAddress } from '../../../functions/geocoding/geocodeAddress.js';
import { resolveVenue } from '../../../functions/geocoding/resolveVenue.js';
import { importAddressFiles } from '../importAddressFiles.js';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY,POSTCODE';
const BERLIN_ROWS = [
  '13.42,52.501,25,Oranienstraße,Berlin,10999',
  '13.41,52.503,47a,Oranienstraße,Berlin,10969',
  '13.35,52.485,1,Hauptstraße,Berlin,10827',
  '13.48,52.501,1,Hauptstraße,Berlin,10317',
  '13.37,52.514,135,Straße des 17. Juni,Berlin,10623',
];

let directory;
let streetsDirectory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'addresses-'));
  streetsDirectory = join(directory, 'streets');
});

afterEach(() => rm(directory, { recursive: true }));

async function importContent(content) {
  const path = join(directory, 'addresses.csv');
  await writeFile(path, content);
  return importAddressFiles([path], streetsDirectory);
}

function importRows(rows) {
  return importContent([HEADER, ...rows].join('\n'));
}

function geocodeText(text) {
  return geocodeAddress(text, { streetsDirectory });
}

describe('geocoding in a city with imported streets', () => {
  beforeEach(() => importRows(BERLIN_ROWS));

  test.each(['Oranienstraße 25', 'Oranienstr. 25', 'ORANIEN STRASSE 25', '25 Oranienstrasse'])(
    'finds the house for "%s"',
    async (street) => {
      expect(await geocodeText(`${street}, 10999 Berlin`)).toMatchObject([
        { label: 'Oranienstraße 25, 10999 Berlin', lat: 52.501, lng: 13.42, precision: 'house' },
      ]);
    },
  );

  test.each(['Oranienstraße 47 A', 'Oranienstraße 47a/2/14', 'Straße des 17. Juni 135'])(
    'parses the house number of "%s"',
    async (street) => {
      expect(await geocodeText(`${street}, Berlin`)).toMatchObject([{ precision: 'house' }]);
    },
  );

  test('returns street precision for an unknown house number', async () => {
    const candidates = await geocodeText('Oranienstraße 27, 10999 Berlin');
    expect(candidates).toMatchObject([{ lat: 52.501, precision: 'street' }]);
  });

  test('returns one candidate per postcode for a repeated street name', async () => {
    expect(await geocodeText('Hauptstraße 1, Berlin')).toMatchObject([
      { label: 'Hauptstraße 1, 10827 Berlin' },
      { label: 'Hauptstraße 1, 10317 Berlin' },
    ]);
  });

  test('returns no candidate for an unknown street', async () => {
    expect(await geocodeText('Fantasieweg 1, 10999 Berlin')).toEqual([]);
  });

  test('still accepts any street in another city', async () => {
    const candidates = await geocodeText('Fantasieweg 1, 20095 Hamburg');
    expect(candidates).toMatchObject([{ precision: 'postcode' }]);
  });

  test('confirms a house without a pin and keeps the entrance note', async () => {
    const venue = { street: 'Oranienstr. 25, 2. Hof', postcode: '10999', city: 'Berlin' };
    expect(await resolveVenue(venue, { streetsDirectory })).toMatchObject({
      address: 'Oranienstraße 25, 2. Hof, 10999 Berlin',
      isConfirmed: true,
    });
  });
});

describe('importAddressFiles', () => {
  test('merges a later import without duplicating houses', async () => {
    await importRows(BERLIN_ROWS);
    const { cities } = await importRows([BERLIN_ROWS[0], '13.4,52.53,1,Ackerstraße,Berlin,10115']);
    expect(cities).toEqual([{ name: 'Berlin', streetCount: 4, houseCount: 6 }]);
  });

  test('reads a byte order mark, CRLF and a lower-case header', async () => {
    const { cities } = await importContent(
      `\uFEFF${HEADER.toLowerCase()}\r\n${BERLIN_ROWS[0]}\r\n`,
    );
    expect(cities).toEqual([{ name: 'Berlin', streetCount: 1, houseCount: 1 }]);
  });

  test('matches rows without a postcode to any postcode of their city', async () => {
    await importRows(['7.009,51.444,12,Alfredstr.,Essen,']);
    expect(await geocodeText('Alfredstraße 12, 45130 Essen')).toMatchObject([
      { label: 'Alfredstraße 12, 45130 Essen', precision: 'house' },
    ]);
  });

  test('restores the leading zero of a German postcode', async () => {
    await importRows(['13.737,51.05,1,Altmarkt,Dresden,1067']);
    const candidates = await geocodeText('Altmarkt 1, Dresden');
    expect(candidates).toMatchObject([{ label: 'Altmarkt 1, 01067 Dresden' }]);
  });

  test('stores each number of a house number list', async () => {
    await importRows(['13.39,52.53,16;17,Bergstraße,Berlin,10115']);
    expect(await geocodeText('Bergstraße 17, Berlin')).toMatchObject([{ precision: 'house' }]);
  });

  test('reports a row with swapped coordinates as skipped', async () => {
    const { skippedRows } = await importRows([BERLIN_ROWS[0], '52.5,13.4,1,Weg,Berlin,10999']);
    expect(skippedRows).toEqual([
      {
        reason: 'CITY and POSTCODE match no place within 40 km',
        rowCount: 1,
        firstRow: join(directory, 'addresses.csv:3'),
      },
    ]);
  });

  test('rejects a postcode that was exported as a decimal number', async () => {
    await expect(importRows(['13.42,52.501,25,Oranienstraße,Berlin,10999.0'])).rejects.toThrow(
      'export both columns as text',
    );
  });

  test('names missing columns', async () => {
    await expect(importContent('LAT,NUMBER\n52.5,1')).rejects.toThrow('columns LON, STREET');
  });

  test('rejects a file that is not UTF-8', async () => {
    const content = Buffer.from(`${HEADER}\n${BERLIN_ROWS[0]}`, 'latin1');
    await expect(importContent(content)).rejects.toThrow('line 2 is not valid UTF-8');
  });

  test('writes nothing when a later row is malformed', async () => {
    await expect(importRows([BERLIN_ROWS[0], '13.4,52.5'])).rejects.toThrow('line 3');
    expect(await readdir(directory)).toEqual(['addresses.csv']);
  });
});
