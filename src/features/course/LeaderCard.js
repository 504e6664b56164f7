import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, ListRow, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

/** `leader` is a public profile. */
export function LeaderCard({ leader, onPress }) {
  const { t } = useTranslation('course');

  return (
    <ListRow
      leading={<Avatar name={leader.displayName} photoUrl={leader.photoUrl} />}
      title={leader.displayName}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.role}>
        {leader.isVerified ? <Icon icon={BadgeCheck} size={16} color="textMuted" /> : null}
        <Text variant="supporting" color="textMuted" style={styles.roleText}>
          {t(leader.isVerified ? 'verifiedLeader' : 'leader')}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 0, paddingBottom: spacing.lg },
  role: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  roleText: { flex: 1 },
});
