import { useTranslation } from 'react-i18next';

import { describeError } from '../../src/i18n/describeError.js';
import { convertError } from '../api/convertError.js';

/** The back office's text of a code comes first, because the app's addresses a buyer or seller. */
export function useErrorText(requestError) {
  const { t, i18n } = useTranslation();
  if (!requestError) return null;
  const error = convertError(requestError);
  return t(`errors.${error.code}`, { defaultValue: describeError(i18n, error) });
}
