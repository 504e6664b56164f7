import { useId } from 'react';
import { useTranslation } from 'react-i18next';

const STATUS_TONES = {
  review: 'warning',
  open: 'warning',
  authorized: 'warning',
  verified: 'success',
  paid: 'success',
  succeeded: 'success',
  checkedIn: 'success',
  refunded: 'primary',
  removed: 'primary',
  rejected: 'error',
  suspended: 'error',
  failed: 'error',
  chargedBack: 'error',
};

/** `variant` is 'secondary', 'primary', 'destructive' or 'ghost'. */
export function Button({ variant = 'secondary', ...props }) {
  return <button type="button" className={`button ${variant}`} {...props} />;
}

export function IconButton({ Icon, label, ...props }) {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...props}>
      <Icon aria-hidden />
    </button>
  );
}

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <span className={`badge ${STATUS_TONES[status] ?? 'neutral'}`}>{t(`statuses.${status}`)}</span>
  );
}

export function Field({ label, hint, error, as: Control = 'input', ...props }) {
  const id = useId();
  const note = error ?? hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? `${id}-note` : undefined}
        {...props}
      />
      {note && (
        <p id={`${id}-note`} className={error ? 'field-error' : 'muted'} aria-live="polite">
          {note}
        </p>
      )}
    </div>
  );
}
