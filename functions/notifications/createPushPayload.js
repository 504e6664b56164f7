import { getI18n } from '../i18n.js';

export function createPushPayload({ id, type, params, path }, language) {
  const i18n = getI18n(language);
  const options = { ns: i18n.options.ns, replace: params, count: params.count };
  return {
    id,
    title: i18n.t(`notificationTypes.${type}.title`, options),
    body: i18n.t(`notificationTypes.${type}.body`, options),
    path,
  };
}
