const EMAIL_PATTERN = /[^\s@]+@[^\s@]+\.[a-z]{2,}/gi;
// A Firebase Authentication uid, which server messages name as a userId, sellerId or in a path.
const USER_ID_PATTERN = /\b[A-Za-z0-9]{28}(?![A-Za-z0-9])/g;

/** Returns a Sentry `event` without the fields that can identify a user. */
export function removePersonalData(event) {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(EMAIL_PATTERN, '[email]').replace(USER_ID_PATTERN, '[id]'),
  }));
  return {
    ...event,
    user: undefined,
    request: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    exception: exceptions && { values: exceptions },
  };
}
