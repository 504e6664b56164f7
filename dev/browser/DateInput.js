import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { colors, radii, sizes, spacing, typography } from '../../src/theme/index.js';
import { emitPickedDate } from '../fakes/device/createHeadlessViews.js';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const INPUT_STYLE = {
  height: sizes.control,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

export function DateInput({ value, mode = 'date', minimumDate, maximumDate, ...props }) {
  const { type, pattern } = INPUT_FORMATS[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) emitPickedDate(props, date);
  }

  return (
    <input
      type={type}
      data-testid="date-time-picker"
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}
