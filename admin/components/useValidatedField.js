import { useState } from 'react';

import { OperationError } from '../../src/domain/errors.js';
import { describeIssue } from '../../src/domain/fields.js';
import { useErrorText } from '../i18n/useErrorText.js';

/** The state of one text field. It shows `defaultText` until the user types. */
export function useValidatedField(schema, defaultText = '') {
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);
  const text = typedText ?? defaultText;

  function changeText(newText) {
    setTypedText(newText);
    setError(null);
  }

  /** Returns zod's result, and shows its first issue. */
  function parseText() {
    const result = schema.safeParse(text);
    if (!result.success) {
      const { code, details } = describeIssue(result.error.issues[0]);
      setError(new OperationError(code, result.error.message, details));
    }
    return result;
  }

  return {
    fieldProps: {
      value: text,
      error: useErrorText(error),
      onChange: (event) => changeText(event.target.value),
    },
    parseText,
    clearError: () => setError(null),
    resetText: () => changeText(null),
  };
}
