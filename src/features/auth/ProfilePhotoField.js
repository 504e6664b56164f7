import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar, Field, Photo, Text, TextButton } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { colors, radii, spacing } from '../../theme/index.js';

const AVATAR_SIZE = 80;

export function ProfilePhotoField({ form }) {
  const { t, i18n } = useTranslation('auth');
  const { displayName, photoId } = form.values;
  const { pickAndUpload, isUploading, progress, error } = form.photoUpload;

  function choosePhoto() {
    pickAndUpload({ onUploaded: (photo) => form.setFieldValue('photoId', photo.id) });
  }

  return (
    <Field error={error ? describeError(i18n, error) : form.getFieldError('photoId')}>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Avatar name={displayName} photoUrl={progress?.pendingUris[0]} size={AVATAR_SIZE} />
          {photoId && !isUploading ? (
            <Photo photoId={photoId} style={StyleSheet.absoluteFill} />
          ) : null}
          {isUploading ? (
            <ActivityIndicator color={colors.onPrimary} style={styles.spinner} />
          ) : null}
        </View>
        {isUploading ? (
          <Text color="textMuted" aria-live="polite" style={styles.actions}>
            {t('profileForm.uploading')}
          </Text>
        ) : (
          <View style={styles.actions}>
            <TextButton
              icon={photoId ? undefined : Camera}
              label={t(photoId ? 'profileForm.changePhoto' : 'profileForm.addPhoto')}
              onPress={choosePhoto}
            />
            {photoId ? (
              <TextButton
                color="textMuted"
                label={t('profileForm.removePhoto')}
                onPress={() => form.setFieldValue('photoId', null)}
              />
            ) : null}
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: { overflow: 'hidden', borderRadius: radii.pill },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  actions: { flex: 1 },
});
