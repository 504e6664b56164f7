import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/index.js';
import { Field, inputStyles } from './Field.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A field that shows `valueText` and opens a picker. `children` holds that picker. */
export function SelectField({
  label,
  accessibilityLabel = label,
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  onClear,
  disabled = false,
  error,
  children,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const isClearable = Boolean(onClear && valueText);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} {...fieldProps}>
      <View>
        <View style={[inputStyles.box, error && inputStyles.invalid]}>
          <Touchable
            aria-label={accessibilityLabel}
            aria-valuetext={valueText || placeholder}
            accessibilityHint={error}
            disabled={disabled}
            onPress={openPicker}
            style={styles.button}
          >
            <Text color={valueText ? 'text' : 'textMuted'} style={styles.value}>
              {valueText || placeholder}
            </Text>
            {isClearable ? null : <Icon icon={icon} color="textMuted" />}
          </Touchable>
          {isClearable ? (
            <IconButton
              icon={X}
              color="textMuted"
              label={t('fields.clear', { label: accessibilityLabel })}
              disabled={disabled}
              onPress={onClear}
              style={inputStyles.trailingButton}
            />
          ) : null}
        </View>
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
