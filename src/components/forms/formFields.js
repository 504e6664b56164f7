import { getIn } from 'formik';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner.js';
import { ChoiceField } from '../ChoiceField.js';
import { DateField, TimeField } from '../dateTimeFields.js';
import { ErrorBanner } from '../ErrorBanner.js';
import { Field } from '../Field.js';
import { SwitchRow } from '../selectionRows.js';
import { TextField } from '../TextField.js';

function bindField(form, name) {
  return {
    value: getIn(form.values, name),
    error: form.getFieldError(name),
    onChange: (value) => form.setFieldValue(name, value),
  };
}

export function FormTextField({ form, name, onBlur, ...fieldProps }) {
  const { value, error, onChange } = bindField(form, name);

  function handleBlur(event) {
    // An empty field is reported on submit, not while the user moves through the form.
    if (value) form.setFieldTouched(name);
    onBlur?.(event);
  }

  return (
    <TextField
      value={value ?? ''}
      error={error}
      onChangeText={onChange}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}

export function FormChoiceField({ form, name, ...fieldProps }) {
  return <ChoiceField {...bindField(form, name)} {...fieldProps} />;
}

export function FormDateField({ form, name, ...fieldProps }) {
  return <DateField {...bindField(form, name)} {...fieldProps} />;
}

export function FormTimeField({ form, name, ...fieldProps }) {
  return <TimeField {...bindField(form, name)} {...fieldProps} />;
}

export function FormSwitchRow({ form, name, ...rowProps }) {
  const { value, error, onChange } = bindField(form, name);
  return (
    <Field error={error}>
      <SwitchRow value={value} onChange={onChange} {...rowProps} />
    </Field>
  );
}

/** Belongs above the submit button, from where it also points to fields that are scrolled away. */
export function FormError({ form, style }) {
  const { t } = useTranslation();

  if (form.formError) return <ErrorBanner error={form.formError} style={style} />;
  if (!form.hasFieldErrors) return null;
  return <Banner tone="error" message={t('fields.checkInput')} style={style} />;
}
