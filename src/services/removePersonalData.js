const EMAIL_PATTERN = /[^\s@]+@[^\s@]+\.[a-z]{2,}/gi;

/** Returns a Sentry `event` without the fields that can identify a user. */
export function removePersonalData(event) {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(EMAIL_PATTERN, '[email]'),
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
