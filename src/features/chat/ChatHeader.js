import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { ConversationPicture } from './ConversationPicture.js';

export function ChatHeader({ entry }) {
  const { t } = useTranslation('chat');
  return (
    <View style={styles.header}>
      <BackButton fallbackHref="/inbox" style={styles.backButton} />
      <ConversationPicture entry={entry} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {entry.title ?? t('formerMember')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {entry.type === 'course' ? t('chat.courseChat') : entry.roomTitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  text: { flex: 1 },
});
