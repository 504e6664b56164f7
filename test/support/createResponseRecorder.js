/** Returns the subset of an Express `response` that the HTTP handlers use, and its `result`. */
export function createResponseRecorder() {
  const result = { statusCode: 200, headers: {}, body: null };

  function recordFields(fields) {
    Object.assign(result, fields);
    return response;
  }

  const response = {
    set(nameOrHeaders, value) {
      const headers = value === undefined ? nameOrHeaders : { [nameOrHeaders]: value };
      return recordFields({ headers: { ...result.headers, ...headers } });
    },
    status: (statusCode) => recordFields({ statusCode }),
    sendStatus: (statusCode) => recordFields({ statusCode }),
    type: (extension) => recordFields({ extension }),
    redirect: (location) => recordFields({ statusCode: 302, location }),
    send: (body) => recordFields({ body }),
    end: () => response,
  };
  return { response, result };
}
