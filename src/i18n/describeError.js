/** Returns the user text of an `{ code, details }` error. Any namespace may define the code. */
export function describeError(i18n, error) {
  const key = `errors.${error?.code}`;
  // `replace` keeps a detail named like an i18next option (lng, ns, context) from acting as one.
  const options = {
    ns: ['common', ...i18n.options.ns],
    replace: error?.details ?? {},
    count: error?.details?.count,
  };
  return i18n.exists(key, options) ? i18n.t(key, options) : i18n.t('common:errors.internal');
}
