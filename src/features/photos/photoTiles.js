import { Image } from 'expo-image';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge, Icon, IconButton, Photo, Text, Touchable } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

export function PhotoTile({ photo, index, photoCount, onMove, onRemove }) {
  const { t } = useTranslation('photos');
  const position = index + 1;

  return (
    <View style={[styles.tile, styles.outlined]}>
      <Photo
        photoId={photo.id}
        placeholder={photo.placeholder}
        label={t('common:photoPosition', { position, photoCount })}
        style={styles.image}
      />
      {index === 0 ? (
        <View style={styles.badge}>
          <Badge tone="overlay" label={t('cover')} />
        </View>
      ) : null}
      <View style={styles.actions}>
        <IconButton
          icon={ArrowLeft}
          label={t('moveEarlier', { position })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowRight}
          label={t('moveLater', { position })}
          disabled={position === photoCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton icon={X} label={t('remove', { position })} onPress={onRemove} />
      </View>
    </View>
  );
}

export function PendingPhotoTile({ uri }) {
  return (
    <View aria-hidden style={[styles.tile, styles.centered]}>
      <Image source={{ uri }} style={[StyleSheet.absoluteFill, styles.pendingImage]} />
      <ActivityIndicator color={colors.primary} />
    </View>
  );
}

export function AddPhotoTile({ isWide, onPress }) {
  const { t } = useTranslation('photos');

  return (
    <Touchable
      aria-label={t('add')}
      onPress={onPress}
      style={[styles.tile, styles.centered, styles.dashed, isWide && styles.wide]}
    >
      <Icon icon={ImagePlus} size={28} color="primary" />
      <Text variant="bodyMedium" color="primary" align="center">
        {t('add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48.5%', overflow: 'hidden', borderRadius: radii.card },
  outlined: { borderWidth: sizes.hairline, borderColor: colors.border },
  centered: {
    minHeight: 144,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  dashed: { borderWidth: sizes.hairline, borderStyle: 'dashed', borderColor: colors.inputBorder },
  wide: { width: '100%' },
  image: { width: '100%', aspectRatio: 4 / 3 },
  pendingImage: { opacity: 0.4 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
