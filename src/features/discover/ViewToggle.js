import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

export function ViewToggle({ isMapVisible = false, onPress }) {
  const { t } = useTranslation('discover');
  return (
    <Touchable onPress={onPress} style={styles.toggle}>
      <Icon icon={isMapVisible ? ListIcon : MapIcon} size={18} color="onPrimary" />
      <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {t(isMapVisible ? 'showList' : 'showMap')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
