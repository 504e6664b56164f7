import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../api/index.js';
import { Avatar, Button, Panel, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';

export function ProfileSummary() {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { displayName, photoUrl, city, email } = useSession().profile;

  return (
    <Panel style={styles.panel}>
      <View style={styles.identity}>
        <Avatar name={displayName} photoUrl={photoUrl} size={72} />
        <View style={styles.text}>
          <Text variant="section" numberOfLines={3}>
            {displayName}
          </Text>
          <Text variant="supporting" color="textMuted" numberOfLines={1}>
            {city}
          </Text>
          {email ? (
            <Text variant="supporting" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
          ) : null}
        </View>
      </View>
      <Button
        compact
        variant="secondary"
        label={t('edit.title')}
        onPress={() => router.push('/profile/edit')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
