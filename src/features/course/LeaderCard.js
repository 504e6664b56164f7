import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, ListRow, Text, useIsLargeText } from '../../components/index.js';
import { colors, sizes, spacing } from '../../theme/index.js';

/** `leader` is a public profile. `action` is beside the row, where a screen reader can reach it. */
export function LeaderCard({ leader, action, onPress }) {
  const { t } = useTranslation('course');
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.card, !isLargeText && styles.inline]}>
      <ListRow
        leading={<Avatar name={leader.displayName} photoUrl={leader.photoUrl} />}
        title={leader.displayName}
        onPress={onPress}
        chevron={Boolean(onPress) && !action}
        divider={false}
        numberOfLines={2}
        style={[styles.row, !isLargeText && styles.inlineRow]}
      >
        <View style={styles.role}>
          {leader.isVerified ? <Icon icon={BadgeCheck} size={16} color="textMuted" /> : null}
          <Text variant="supporting" color="textMuted" style={styles.roleText}>
            {t(leader.isVerified ? 'verifiedLeader' : 'leader')}
          </Text>
        </View>
      </ListRow>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  inline: { flexDirection: 'row', alignItems: 'center' },
  row: { paddingVertical: 0 },
  inlineRow: { flex: 1 },
  role: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  roleText: { flex: 1 },
});
