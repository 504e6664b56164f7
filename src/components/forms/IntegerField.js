import { FormTextField } from './formFields.js';

/** A FormTextField whose value is the typed text. Parse it with src/domain/integerInput.js. */
export function IntegerField(fieldProps) {
  return <FormTextField numeral inputMode="numeric" {...fieldProps} />;
}
