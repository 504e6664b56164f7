import { View } from 'react-native';

import { Chip, ChipGroup } from './Chip.js';
import { Field } from './Field.js';
import { CheckboxRow, RadioRow } from './selectionRows.js';

/**
 * `options` is `[{ value, label, description?, icon? }]`, and `variant` is 'chips' or 'rows'.
 * With `multiple`, `value` is an array.
 */
export function ChoiceField({
  options,
  value,
  onChange,
  multiple = false,
  variant = 'chips',
  disabled,
  ...fieldProps
}) {
  function selectOption(optionValue) {
    if (!multiple) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter((item) => item !== optionValue));
    else onChange([...value, optionValue]);
  }

  function renderOption({ value: optionValue, label, description, icon }, index) {
    const isSelected = multiple ? value.includes(optionValue) : value === optionValue;
    const onPress = () => selectOption(optionValue);

    if (variant === 'chips') {
      const role = multiple ? 'checkbox' : 'radio';
      return (
        <Chip
          key={optionValue}
          role={role}
          label={label}
          icon={icon}
          selected={isSelected}
          disabled={disabled}
          onPress={onPress}
        />
      );
    }
    const rowProps = {
      title: label,
      subtitle: description,
      icon,
      disabled,
      divider: index < options.length - 1,
    };
    return multiple ? (
      <CheckboxRow key={optionValue} {...rowProps} checked={isSelected} onChange={onPress} />
    ) : (
      <RadioRow key={optionValue} {...rowProps} selected={isSelected} onPress={onPress} />
    );
  }

  const Group = variant === 'chips' ? ChipGroup : View;
  return (
    <Field {...fieldProps}>
      <Group>{options.map(renderOption)}</Group>
    </Field>
  );
}
