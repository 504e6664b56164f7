import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reasonSchema } from '../../src/domain/disputes.js';
import { describeIssue } from '../../src/domain/fields.js';
import { describeError } from '../../src/i18n/describeError.js';
import { useOperation } from '../api/useOperation.js';
import { Button, Field } from './controls.jsx';
import { Dialog } from './Dialog.jsx';
import { ErrorBanner } from './states.jsx';
import { showToast } from './toast.jsx';

/**
 * A button that confirms in a dialog and then runs the operation `name` with `input`.
 *
 * `textKey` names the texts `label`, `title`, `consequence`, `confirm` and `done`, which receive
 * `values`; `done` also receives the operation's result. With `reasonReader` ('audit', 'seller',
 * 'parties' or 'author') the dialog requires a reason and says who reads it.
 */
export function OperationButton({
  name,
  input,
  textKey,
  values,
  reasonReader,
  variant,
  isDestructive = false,
  disabled,
  onSuccess,
}) {
  const { t, i18n } = useTranslation();
  const operation = useOperation(name);
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [reasonError, setReasonError] = useState(null);
  const getText = (key, result) => t(`operations.${textKey}.${key}`, { ...values, ...result });

  function openDialog() {
    operation.reset();
    setReasonError(null);
    setIsOpen(true);
  }

  function changeReason(event) {
    setReason(event.target.value);
    setReasonError(null);
  }

  function handleSuccess(result) {
    showToast(getText('done', result));
    setIsOpen(false);
    setReason('');
    onSuccess?.();
  }

  function submitForm(event) {
    event.preventDefault();
    if (operation.isPending) return;
    const issue = reasonReader && reasonSchema.safeParse(reason).error?.issues[0];
    if (issue) setReasonError(describeError(i18n, describeIssue(issue)));
    else
      operation.mutate(reasonReader ? { ...input, reason } : input, { onSuccess: handleSuccess });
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
          {reasonReader && (
            <Field
              as="textarea"
              rows={4}
              label={t('fields.reason')}
              hint={t(`reasonReaders.${reasonReader}`)}
              error={reasonError}
              value={reason}
              onChange={changeReason}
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
