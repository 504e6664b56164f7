import { OperationError } from '../../src/domain/errors.js';

export async function fetchBlob({ url, headers }) {
  const response = await fetch(url, { headers }).catch(() => null);
  if (!response?.ok) {
    throw new OperationError(
      'download-failed',
      `GET ${url} failed with status ${response?.status}`,
    );
  }
  return response.blob();
}

function saveBlob(blob, fileName) {
  const link = document.createElement('a');
  Object.assign(link, { href: URL.createObjectURL(blob), download: fileName }).click();
}

/** In place of the share sheet, files are downloaded and text goes to the console. */
export const fileDownloads = {
  shareText: async (content) => console.info('Shared text:', content),
  shareFile: async ({ fileName, content, mimeType }) =>
    saveBlob(new Blob([content], { type: mimeType }), fileName),
  sharePdf: async ({ fileName, ...source }) => saveBlob(await fetchBlob(source), fileName),
};
