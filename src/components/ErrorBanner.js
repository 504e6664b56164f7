import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError.js';
import { Banner } from './Banner.js';

/** Shows the user text of an `{ code, details }` error, or nothing without one. */
export function ErrorBanner({ error, ...bannerProps }) {
  const { i18n } = useTranslation();
  if (!error) return null;
  return <Banner tone="error" message={describeError(i18n, error)} {...bannerProps} />;
}
