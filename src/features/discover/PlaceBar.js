import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { Icon, IconButton, Text, Touchable } from '../../components/index.js';
import { sizes, spacing } from '../../theme/index.js';

export function PlaceBar({ label, onPress, unreadCount }) {
  const { t } = useTranslation('discover');
  const router = useRouter();
  const { userId } = useSession();

  return (
    <View style={styles.bar}>
      <Touchable aria-label={t('place.change', { label })} onPress={onPress} style={styles.place}>
        <Icon icon={MapPin} size={16} color="textMuted" />
        <Text variant="supporting" color="textMuted" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textMuted" />
      </Touchable>
      {userId ? (
        <IconButton
          icon={Bell}
          label={
            unreadCount > 0 ? t('unreadNotifications', { count: unreadCount }) : t('notifications')
          }
          badgeCount={unreadCount}
          onPress={() => router.navigate('/notifications')}
          style={styles.bell}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  place: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  bell: { marginRight: -10 },
});
