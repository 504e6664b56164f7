import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveTitle, Avatar, Icon, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

function Fact({ icon, text }) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={16} color="textMuted" />
      <Text variant="supporting" color="textMuted" style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

export function LeaderHeader({ leader }) {
  const { t } = useTranslation('social');
  const { formatRating } = useFormat();
  const { displayName, photoUrl, city, isVerified, ratingAvg, ratingCount } = leader;

  return (
    <View style={styles.header}>
      <Avatar name={displayName} photoUrl={photoUrl} size={88} />
      <View style={styles.text}>
        <AdaptiveTitle title={displayName} />
        {isVerified ? <Fact icon={BadgeCheck} text={t('leader.verified')} /> : null}
        {ratingCount > 0 ? (
          <Fact
            icon={Star}
            text={t('leader.rating', { rating: formatRating(ratingAvg), count: ratingCount })}
          />
        ) : null}
        <Fact icon={MapPin} text={city} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  text: { gap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factText: { flex: 1 },
});
