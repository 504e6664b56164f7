import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError.js';
import { useServices } from '../../services/ServicesProvider.js';
import { collectFieldErrors, findFieldError } from './collectFieldErrors.js';

/**
 * Formik with a zod `schema`. `onSubmit(parsedValues, formikHelpers)` may throw: an error whose
 * `details.field` is in the form shows at that field until it is edited, any other in FormError.
 */
export function useZodForm({ schema, initialValues, onSubmit, ...formikOptions }) {
  const { i18n } = useTranslation();
  const { crashReporter } = useServices();
  const [failure, setFailure] = useState(null);
  // A ref, because a second tap can arrive before isSubmitting has rendered.
  const isSubmitPending = useRef(false);

  const formik = useFormik({
    ...formikOptions,
    initialValues,
    validate: (values) => collectFieldErrors(schema, values),
    async onSubmit(values, helpers) {
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        if (!error.code) crashReporter.captureError(error);
        setFailure({ error, values });
      }
    },
  });

  async function submitOnce() {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setFailure(null);
    try {
      await formik.submitForm();
    } finally {
      isSubmitPending.current = false;
    }
  }

  const failedField = failure?.error.details?.field;
  const isFieldFailure = Boolean(failedField) && getIn(failure.values, failedField) !== undefined;
  const isFailedValueUnchanged =
    isFieldFailure && getIn(failure.values, failedField) === getIn(formik.values, failedField);
  const serverErrors = isFailedValueUnchanged ? { [failedField]: failure.error } : {};
  // Derived from the current values: formik.errors lags after two setFieldValue calls in one event.
  const schemaErrors = collectFieldErrors(schema, formik.values);
  const validationErrors = formik.submitCount > 0 ? schemaErrors : {};

  /** Returns the user text of the field's error, once the field was left or the form submitted. */
  function getFieldError(name) {
    const visibleErrors = getIn(formik.touched, name) ? schemaErrors : validationErrors;
    const error = findFieldError({ ...serverErrors, ...visibleErrors }, name);
    return error ? describeError(i18n, error) : undefined;
  }

  return {
    ...formik,
    submit: submitOnce,
    getFieldError,
    hasFieldErrors: Object.keys({ ...serverErrors, ...validationErrors }).length > 0,
    // The empty path belongs to a refinement of the whole schema.
    formError: (isFieldFailure ? null : failure?.error) ?? validationErrors[''] ?? null,
  };
}
