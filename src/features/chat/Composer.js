import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { createUserStoreHook } from '../../api/index.js';
import { IconButton, Text } from '../../components/index.js';
import { MAX_MESSAGE_LENGTH } from '../../domain/limits.js';
import { colors, radii, sizes, spacing, typography } from '../../theme/index.js';

const COUNTER_THRESHOLD = 200;
const INPUT_PADDING = 10;

const useDraftStore = createUserStoreHook('messageDrafts', (set) => ({
  drafts: {},
  setDraft: (conversationId, text) =>
    set(({ drafts: { [conversationId]: _previousText, ...otherDrafts } }) => ({
      drafts: text ? { ...otherDrafts, [conversationId]: text } : otherDrafts,
    })),
}));

export function Composer({ conversationId, onSend }) {
  const { t } = useTranslation('chat');
  const text = useDraftStore(({ drafts }) => drafts[conversationId] ?? '');
  const setDraft = useDraftStore((state) => state.setDraft);
  // A fixed height returns the input to one line once its text has been sent.
  const { fontScale } = useWindowDimensions();
  const singleLineHeight = typography.body.lineHeight * fontScale + 2 * INPUT_PADDING;
  const body = text.trim();
  const remainingCount = MAX_MESSAGE_LENGTH - body.length;
  const isTooLong = remainingCount < 0;

  function sendDraft() {
    onSend(body);
    setDraft(conversationId, '');
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD ? (
        <Text variant="caption" color={isTooLong ? 'error' : 'textMuted'} aria-live="polite">
          {t(isTooLong ? 'chat.tooLong' : 'chat.charactersLeft', {
            count: Math.abs(remainingCount),
          })}
        </Text>
      ) : null}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('chat.inputLabel')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primaryBorder}
          cursorColor={colors.primary}
          value={text}
          onChangeText={(nextText) => setDraft(conversationId, nextText)}
          style={[styles.input, text === '' && { height: singleLineHeight }]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('chat.send')}
          disabled={body === '' || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
