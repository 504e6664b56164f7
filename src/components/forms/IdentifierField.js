import { FormTextField } from './formFields.js';

/** A FormTextField for a code, tax number or IBAN, which the keyboard must not correct. */
export function IdentifierField(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
