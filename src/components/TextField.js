import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, spacing, typography } from '../theme/index.js';
import { Field, inputStyles } from './Field.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** Remaining props, including `ref`, go to the TextInput. */
export function TextField({
  label,
  optional,
  hint,
  error,
  icon,
  prefix,
  suffix,
  numeral = false,
  secureTextEntry = false,
  multiline = false,
  editable = true,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} optional={optional} hint={hint} error={error} style={style}>
      <View
        style={[
          inputStyles.box,
          error ? inputStyles.invalid : isFocused && inputStyles.focused,
          !editable && inputStyles.readOnly,
        ]}
      >
        {icon ? <Icon icon={icon} color="textMuted" /> : null}
        {prefix ? (
          <Text variant={numeral ? 'numeral' : 'body'} color="textMuted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primaryBorder}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          multiline={multiline}
          editable={editable}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, numeral && styles.numeral, multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
        {secureTextEntry ? (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            color="textMuted"
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={inputStyles.trailingButton}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No lineHeight on one line: iOS would shift the text off the vertical centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.sans,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numeral: { fontFamily: fonts.serifMedium, fontSize: typography.numeral.fontSize },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
