import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, spacing, typography } from '../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();

  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryBorder}
        cursorColor={colors.primary}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('fields.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.sans,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
