/**
 * Presents several TanStack queries as one, for QueryContent and ConnectionBanner. `data` has the
 * keys of `queriesByName`, and is undefined until every query has data.
 */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const hasData = queries.every(({ data }) => data !== undefined);
  const dataEntries = Object.entries(queriesByName).map(([name, { data }]) => [name, data]);
  return {
    data: hasData ? Object.fromEntries(dataEntries) : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isError: queries.some(({ isError }) => isError),
    isFetching: queries.some(({ isFetching }) => isFetching),
    isRefetching: queries.some(({ isRefetching }) => isRefetching),
    isRefetchError: queries.some(({ isRefetchError }) => isRefetchError),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
