import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reasonSchema } from '../../src/domain/disputes.js';
import { centsSchema } from '../../src/domain/fields.js';
import { createMoneyInputSchema } from '../../src/domain/moneyInput.js';
import { useFormat } from '../../src/i18n/useFormat.js';
import { useOperation } from '../api/operations.js';
import { Button, Field } from './controls.jsx';
import { Dialog } from './Dialog.jsx';
import { ErrorBanner } from './states.jsx';
import { showToast } from './toast.jsx';
import { useValidatedField } from './useValidatedField.js';

function useAmountField(maxAmountCents) {
  const { formatMoneyInput } = useFormat();
  const schema = createMoneyInputSchema(
    centsSchema
      .min(1, { error: 'invalid-amount' })
      .max(maxAmountCents, { error: 'amount-exceeds-debt' }),
  );
  return useValidatedField(schema, formatMoneyInput(maxAmountCents));
}

/**
 * A button that confirms in a dialog and then runs the operation `name` with `input`.
 *
 * `textKey` names the texts `label`, `title`, `consequence`, `confirm` and `done`, which receive
 * `values`; `done` also receives the operation's result. With `reasonReader` ('audit', 'seller',
 * 'parties' or 'author') the dialog requires a `reason` and says who reads it. With `maxAmountCents`
 * it requires `amountCents`.
 */
export function OperationButton({
  name,
  input,
  textKey,
  values,
  reasonReader,
  maxAmountCents = 0,
  variant,
  isDestructive = false,
  disabled,
  onSuccess,
}) {
  const { t } = useTranslation();
  const operation = useOperation(name);
  const [isOpen, setIsOpen] = useState(false);
  const amountField = useAmountField(maxAmountCents);
  const reasonField = useValidatedField(reasonSchema);
  const fields = {
    ...(maxAmountCents > 0 && { amountCents: amountField }),
    ...(reasonReader && { reason: reasonField }),
  };
  const getText = (key, result) => t(`operations.${textKey}.${key}`, { ...values, ...result });

  function openDialog() {
    operation.reset();
    Object.values(fields).forEach((field) => field.clearError());
    setIsOpen(true);
  }

  function handleSuccess(result) {
    showToast(getText('done', result));
    setIsOpen(false);
    Object.values(fields).forEach((field) => field.resetText());
    onSuccess?.();
  }

  function submitForm(event) {
    event.preventDefault();
    if (operation.isPending) return;
    const results = Object.entries(fields).map(([key, field]) => [key, field.parseText()]);
    if (results.some(([, { success }]) => !success)) return;
    const typedInput = Object.fromEntries(results.map(([key, { data }]) => [key, data]));
    operation.mutate({ ...input, ...typedInput }, { onSuccess: handleSuccess });
  }

  return (
    <>
      <Button variant={variant} disabled={disabled} onClick={openDialog}>
        {getText('label')}
      </Button>
      <Dialog
        isOpen={isOpen}
        isLocked={operation.isPending}
        title={getText('title')}
        onClose={() => setIsOpen(false)}
      >
        <form className="stack" onSubmit={submitForm}>
          <p>{getText('consequence')}</p>
          {fields.amountCents && (
            <Field
              inputMode="decimal"
              label={t('fields.amountInEuros')}
              {...amountField.fieldProps}
            />
          )}
          {fields.reason && (
            <Field
              as="textarea"
              rows={4}
              label={t('fields.reason')}
              hint={t(`reasonReaders.${reasonReader}`)}
              {...reasonField.fieldProps}
            />
          )}
          <ErrorBanner error={operation.error} />
          <div className="actions end">
            <Button disabled={operation.isPending} onClick={() => setIsOpen(false)}>
              {t('common:actions.cancel')}
            </Button>
            <Button
              type="submit"
              variant={isDestructive ? 'destructive' : 'primary'}
              aria-busy={operation.isPending}
            >
              {getText('confirm')}
            </Button>
          </div>
        </form>
      </Dialog>
    </>
  );
}
