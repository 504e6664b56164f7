import { FormTextField } from './formFields.js';

/**
 * Takes `form`, `name` and TextField's props. The value is the typed text: initialize it with
 * `formatMoneyInput(cents)`, and parse it with `createMoneyInputSchema` (src/domain/moneyInput.js).
 */
export function MoneyField(fieldProps) {
  return <FormTextField prefix="€" numeral inputMode="decimal" {...fieldProps} />;
}
