import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../theme/index.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { Toggle } from './Toggle.js';

export function CheckboxRow({ checked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.control, styles.checkbox, checked && styles.checkedCheckbox]}>
          {checked ? <Icon icon={Check} size={16} color="onPrimary" strokeWidth={2.5} /> : null}
        </View>
      }
      {...rowProps}
    />
  );
}

export function RadioRow({ selected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={<View style={[styles.control, styles.radio, selected && styles.selectedRadio]} />}
      {...rowProps}
    />
  );
}

export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
      trailing={<Toggle isOn={value} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderColor: colors.inputBorder,
  },
  checkbox: { borderRadius: radii.badge },
  checkedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  radio: { borderRadius: radii.pill },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
});
