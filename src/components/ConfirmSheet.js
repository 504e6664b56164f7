import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { ErrorBanner } from './ErrorBanner.js';
import { Sheet } from './Sheet.js';

/** `message` states the consequence. The sheet cannot be closed while `loading`. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive = false,
  loading = false,
  disabled = false,
  error,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  function closeWhenIdle() {
    if (!loading) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeWhenIdle}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            disabled={disabled}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="ghost"
            disabled={loading}
            onPress={closeWhenIdle}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
