import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { OperationError } from '../domain/errors.js';

function getCacheFile(fileName) {
  return new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
}

async function shareText({ message, url }) {
  // Android's share sheet ignores `url`.
  const content =
    Platform.OS === 'ios'
      ? { message, url }
      : { message: [message, url].filter(Boolean).join('\n') };
  await Share.share(content);
}

async function shareFile({ fileName, content, mimeType }) {
  const file = getCacheFile(fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf({ url, headers, fileName }) {
  const file = getCacheFile(fileName);
  try {
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
  } catch (error) {
    throw new OperationError('download-failed', `Downloading ${fileName} failed: ${error.message}`);
  }
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const fileSharing = { shareText, shareFile, sharePdf };
