import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, ListRow, Text } from '../../components/index.js';
import { colors, sizes, spacing } from '../../theme/index.js';

/** `leader` is a public profile. `action` is beside the row, where a screen reader can reach it. */
export function LeaderCard({ leader, action, onPress }) {
  const { t } = useTranslation('course');

  return (
    <View style={styles.card}>
      <ListRow
        leading={<Avatar name={leader.displayName} photoUrl={leader.photoUrl} />}
        title={leader.displayName}
        onPress={onPress}
        chevron={Boolean(onPress) && !action}
        divider={false}
        style={styles.row}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  row: { flex: 1, paddingVertical: 0 },
  role: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  roleText: { flex: 1 },
});
