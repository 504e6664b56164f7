import { CommandError } from '../runner/processes.js';

/** Downloads the preview's bundle once, so that all scenarios run the same code. */
export async function fetchPreviewBundle(previewUrl) {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = html.match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (!bundlePath) throw new CommandError(`${previewUrl} names no bundle:\n${html.slice(0, 2000)}`);

  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), previewUrl));
  const bundle = await response.text();
  if (!response.ok) throw new CommandError(`Metro failed to bundle:\n${bundle.slice(0, 2000)}`);
  return bundle;
}
