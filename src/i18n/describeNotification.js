/**
 * Returns `{ title, body }` from the `notificationTypes` of any namespace. A type that is newer than
 * this version of the app gets a general text. `params.context` selects a variant, as in `body_series`.
 */
export function describeNotification(i18n, { type, params }) {
  const options = {
    ns: i18n.options.ns,
    replace: params,
    count: params.count,
    context: params.context,
  };
  const key = `notificationTypes.${type}`;
  const knownKey = i18n.exists(`${key}.title`, options) ? key : 'notifications:unknownType';
  return {
    title: i18n.t(`${knownKey}.title`, options),
    body: i18n.t(`${knownKey}.body`, options),
  };
}
