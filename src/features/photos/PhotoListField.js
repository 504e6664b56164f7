import { getIn, setIn } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, ProgressBar } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { spacing } from '../../theme/index.js';
import { AddPhotoTile, PendingPhotoTile, PhotoTile } from './photoTiles.js';
import { usePhotoUpload } from './usePhotoUpload.js';

function swapItems(items, firstIndex, secondIndex) {
  const result = [...items];
  [result[firstIndex], result[secondIndex]] = [items[secondIndex], items[firstIndex]];
  return result;
}

/**
 * Edits `[{ id, placeholder }]` at `name` of `form`, up to `max` photos; the first is the cover.
 * Optional: `label`, and `onUploadingChange(isUploading)` to hold back the submit button.
 */
export function PhotoListField({ form, name, max, label, onUploadingChange }) {
  const { t, i18n } = useTranslation('photos');
  const { pickAndUpload, isUploading, progress, error } = usePhotoUpload();
  const photos = getIn(form.values, name);

  // Uploads finish after later renders, so each update starts from the form's current values.
  function updatePhotos(getNextPhotos) {
    form.setValues((values) => setIn(values, name, getNextPhotos(getIn(values, name))));
  }

  async function addPhotos() {
    onUploadingChange?.(true);
    await pickAndUpload({
      limit: max - photos.length,
      onUploaded: (photo) => updatePhotos((current) => [...current, photo].slice(0, max)),
    });
    onUploadingChange?.(false);
  }

  const hint = isUploading
    ? t('uploading', { position: progress.completedCount + 1, count: progress.totalCount })
    : t('photoCount', { photoCount: photos.length, max });

  return (
    <Field
      label={label}
      hint={hint}
      error={error ? describeError(i18n, error) : form.getFieldError(name)}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            photoCount={photos.length}
            onMove={(nextIndex) => updatePhotos((current) => swapItems(current, index, nextIndex))}
            onRemove={() => updatePhotos((current) => current.filter(({ id }) => id !== photo.id))}
          />
        ))}
        {progress?.pendingUris.map((uri) => (
          <PendingPhotoTile key={uri} uri={uri} />
        ))}
        {!isUploading && photos.length < max ? (
          <AddPhotoTile isWide={photos.length === 0} onPress={addPhotos} />
        ) : null}
      </View>
      {isUploading ? (
        <ProgressBar value={progress.completedCount} max={progress.totalCount} label={hint} />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
});
