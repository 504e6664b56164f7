import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '../../components/index.js';

function CheckoutSkeleton() {
  return (
    <>
      <SkeletonRows count={1} leading="cover" />
      <SkeletonGroup>
        <Skeleton height={44} />
        <Skeleton height={44} />
        <Skeleton width="60%" />
        <Skeleton height={38} />
        <Skeleton height={88} />
      </SkeletonGroup>
    </>
  );
}

/** Shows why `query` has no data, or else the skeleton. */
export function CheckoutLoading({ query }) {
  const { t } = useTranslation('checkout');

  return (
    <Screen title={t('title')}>
      <QueryContent query={query} skeleton={<CheckoutSkeleton />}>
        {() => <CheckoutSkeleton />}
      </QueryContent>
    </Screen>
  );
}

export function CheckoutEmpty({ title, message }) {
  const { t } = useTranslation('checkout');
  const router = useRouter();

  return (
    <Screen title={t('title')}>
      <EmptyState
        title={title ?? t('empty.title')}
        message={message ?? t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
