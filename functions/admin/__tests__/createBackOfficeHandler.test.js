import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createResponseRecorder } from '../../../test/support/createResponseRecorder.js';
import { createBackOfficeHandler } from '../createBackOfficeHandler.js';

const CONTEXT = { config: { functionsUrl: 'https://functions.example' } };

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'studiolo-'));
  mkdirSync(path.join(directory, 'backOffice/assets'), { recursive: true });
  writeFileSync(path.join(directory, 'backOffice/index.html'), '<title>Studiolo</title>');
  writeFileSync(path.join(directory, 'backOffice/assets/index-a1B2.js'), 'export {};');
  writeFileSync(path.join(directory, 'index.js'), 'server code');
});

afterAll(() => rmSync(directory, { recursive: true }));

async function requestFile(requestPath, method = 'GET') {
  const { response, result } = createResponseRecorder();
  const serveBackOffice = createBackOfficeHandler(pathToFileURL(`${directory}/backOffice/`));
  await serveBackOffice(CONTEXT, { method, path: requestPath }, response);
  return { ...result, body: result.body?.toString() };
}

test.each(['/', '/backOffice', '/backOffice/'])('redirects %s to index.html', async (rootPath) => {
  expect((await requestFile(rootPath)).location).toBe(
    'https://functions.example/backOffice/index.html',
  );
});

test('serves index.html with revalidation', async () => {
  expect(await requestFile('/index.html')).toMatchObject({
    body: '<title>Studiolo</title>',
    extension: 'html',
    headers: { 'Cache-Control': 'no-cache' },
  });
});

test('serves a hashed asset as immutable', async () => {
  expect(await requestFile('/assets/index-a1B2.js')).toMatchObject({
    body: 'export {};',
    extension: 'js',
    headers: { 'Cache-Control': 'public, max-age=31536000, immutable' },
  });
});

test('forbids scripts and framing from other origins', async () => {
  const { headers } = await requestFile('/index.html');

  expect(headers['Content-Security-Policy'].split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'self'"]),
  );
});

test.each([
  '/assets/missing.js',
  '/assets/',
  '/../index.js',
  '/assets/../../index.js',
  '/assets/%2e%2e',
])('responds to %s with status 404', async (requestPath) => {
  expect((await requestFile(requestPath)).statusCode).toBe(404);
});

test('responds to POST with status 405', async () => {
  expect((await requestFile('/index.html', 'POST')).statusCode).toBe(405);
});
