import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../api/index.js';
import { Banner, useIsOffline } from '../../../components/index.js';
import { describeError } from '../../../i18n/describeError.js';
import { RoomConflictBanner, RoomOrderStatus } from '../../roomSearch/index.js';
import { skipDates } from '../courseFormValues.js';

function RoomNotices({ form, room }) {
  const { t, i18n } = useTranslation('courseEditor');
  const { latestOrder, quote, quoteQuery } = room;
  const hasNewChoice = room.roomId !== null && !room.isFixed;

  function skipConflicts() {
    const dates = quote.conflicts.map(({ date }) => date);
    form.setFieldValue('schedule', skipDates(form.values.schedule, dates));
  }

  return (
    <>
      {latestOrder && !hasNewChoice ? <RoomOrderStatus order={latestOrder} /> : null}
      {quote?.conflicts.length > 0 ? (
        <RoomConflictBanner
          conflicts={quote.conflicts}
          action={
            form.values.schedule.isWeekly
              ? { label: t('review.skipConflicts'), onPress: skipConflicts }
              : undefined
          }
        />
      ) : null}
      {quoteQuery.isError && quoteQuery.error.code !== 'offline' ? (
        <Banner
          message={describeError(i18n, quoteQuery.error)}
          action={{ label: t('common:actions.retry'), onPress: () => quoteQuery.refetch() }}
        />
      ) : null}
    </>
  );
}

/** Everything that stands between the course and its publication. */
export function ReviewNotices({ editor: { form, room, isPublished } }) {
  const { t } = useTranslation('courseEditor');
  const router = useRouter();
  const { verificationStatus } = useSession().profile;
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline ? <Banner icon={CloudOff} message={t('review.offline')} /> : null}
      {verificationStatus !== 'verified' && !isPublished ? (
        <Banner
          message={t(verificationStatus === 'pending' ? 'review.pending' : 'review.unverified')}
          action={{ label: t('review.verify'), onPress: () => router.push('/verification') }}
        />
      ) : null}
      {form.values.venueType === 'room' ? <RoomNotices form={form} room={room} /> : null}
    </>
  );
}
