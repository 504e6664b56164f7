import { useState } from 'react';

import { callFunction, useFirebase } from '../../api/index.js';
import { OperationError } from '../../domain/errors.js';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { useServices } from '../../services/ServicesProvider.js';

const UPLOAD_TIMEOUT_MS = 60_000;

async function uploadPhoto(functions, { base64 }) {
  const byteCount = Math.floor((base64.length * 3) / 4);
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new OperationError('photo-too-large', `byteCount ${byteCount} exceeds MAX_PHOTO_BYTES`, {
      limit: MAX_PHOTO_BYTES / 1_000_000,
    });
  }
  return callFunction(functions, 'uploadPhoto', { base64 }, { timeoutMs: UPLOAD_TIMEOUT_MS });
}

/**
 * `pickAndUpload({ limit, onUploaded })` opens the photo picker, uploads the choice one at a time and
 * resolves with the `{ id, placeholder }` of each success. It never rejects: `error` holds the last
 * failure. While it uploads, `progress` is `{ completedCount, totalCount, pendingUris }`.
 */
export function usePhotoUpload() {
  const { photoPicker } = useServices();
  const { functions } = useFirebase();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  async function pickAndUpload({ limit = 1, onUploaded } = {}) {
    setError(null);
    const pickedPhotos = await photoPicker.pickPhotos({ limit }).catch((pickerError) => {
      setError(pickerError);
      return [];
    });

    const uploadedPhotos = [];
    for (const [index, pickedPhoto] of pickedPhotos.entries()) {
      setProgress({
        completedCount: index,
        totalCount: pickedPhotos.length,
        pendingUris: pickedPhotos.slice(index).map(({ uri }) => uri),
      });
      try {
        const photo = await uploadPhoto(functions, pickedPhoto);
        uploadedPhotos.push(photo);
        onUploaded?.(photo);
      } catch (uploadError) {
        setError(uploadError);
      }
    }
    setProgress(null);
    return uploadedPhotos;
  }

  return { pickAndUpload, isUploading: progress !== null, progress, error };
}
