import { ErrorState, QueryContent, Screen, SkeletonFields } from '../../components/index.js';

/** Renders `children(document)`, a screen, once `query` has loaded the list with `documentId`. */
export function EditorLoader({ query, documentId, title, children }) {
  const document = query.data?.find(({ id }) => id === documentId);
  if (document) return children(document);
  return (
    <Screen title={title} fallbackHref="/my-rooms">
      <QueryContent query={query} skeleton={<SkeletonFields />}>
        {() => <ErrorState error={{ code: 'not-found' }} />}
      </QueryContent>
    </Screen>
  );
}
