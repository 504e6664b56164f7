import { once } from 'node:events';
import { createServer } from 'node:http';

import { CommandError } from '../runner/processes.js';
import { LOOPBACK_HOST } from '../runner/settings.js';

async function fetchPreviewBundle(previewUrl) {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = html.match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (!bundlePath) throw new CommandError(`${previewUrl} names no bundle:\n${html.slice(0, 2000)}`);

  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), previewUrl));
  const bundle = await response.text();
  if (!response.ok) throw new CommandError(`Metro failed to bundle:\n${bundle.slice(0, 2000)}`);
  return bundle;
}

/** Serves one copy of the bundle, so that all scenarios run the same code. Returns its URL. */
export async function servePreviewBundle(previewUrl) {
  const bundle = Buffer.from(await fetchPreviewBundle(previewUrl));
  const server = createServer((request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${server.address().port}/`;
}
