import { ErrorState } from './ErrorState.js';
import { SkeletonRows } from './skeletons.js';
import { useIsOffline } from './useIsOffline.js';

/** Renders `children(data)` whenever a TanStack `query` has data, also cached data after an error. */
export function QueryContent({ query, skeleton = <SkeletonRows />, stateStyle, children }) {
  const isOffline = useIsOffline();

  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return <ErrorState error={{ code: 'offline' }} onRetry={query.refetch} style={stateStyle} />;
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} style={stateStyle} />;
  }
  return skeleton;
}
