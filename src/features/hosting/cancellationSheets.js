import { useTranslation } from 'react-i18next';

import { useCancellationPreview } from '../../api/hosting.js';
import { queryKeys, useOperation } from '../../api/index.js';
import {
  ConfirmSheet,
  ErrorBanner,
  Panel,
  showToast,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components/index.js';
import { FREE_RENT_CANCELLATION_HOURS } from '../../domain/roomBookings.js';
import { radii } from '../../theme/index.js';

const OPERATION_NAMES = {
  session: { preview: 'previewSessionCancellation', cancel: 'cancelSession' },
  course: { preview: 'previewCourseCancellation', cancel: 'cancelCourse' },
};

function describeRefunds(t, { recipientCount, refundCents, holderCount }) {
  if (recipientCount > 0) return t('cancellation.refunds', { count: recipientCount, refundCents });
  return t(holderCount > 0 ? 'cancellation.noRefunds' : 'cancellation.noBookings');
}

function listSideEffects(t, preview) {
  const { holderCount, returnedVisitCount, refundedPassCount, refundCents } = preview;
  return [
    holderCount > 0 && t('cancellation.notified', { count: holderCount }),
    returnedVisitCount > 0 && t('cancellation.returnedVisits', { count: returnedVisitCount }),
    refundedPassCount > 0 && t('cancellation.refundedPasses', { count: refundedPassCount }),
    refundCents > 0 && t('cancellation.fees'),
    preview.hasRoomBooking && t('cancellation.room', { hours: FREE_RENT_CANCELLATION_HOURS }),
  ].filter(Boolean);
}

function Consequences({ preview }) {
  const { t } = useTranslation('hosting');

  if (preview.data) {
    return (
      <Panel>
        <Text variant="rowTitle">{describeRefunds(t, preview.data)}</Text>
        {listSideEffects(t, preview.data).map((text) => (
          <Text key={text} variant="supporting" color="textMuted">
            {text}
          </Text>
        ))}
      </Panel>
    );
  }
  if (preview.isError && !preview.isFetching) {
    const action = { label: t('common:actions.retry'), onPress: () => preview.refetch() };
    return <ErrorBanner error={preview.error} action={action} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton height={110} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** `target` is 'session' or 'course'. Confirming is possible only once the consequences show. */
function CancellationSheet({ target, input, message, onClose }) {
  const { t } = useTranslation('hosting');
  const preview = useCancellationPreview(OPERATION_NAMES[target].preview, input);
  const cancellation = useOperation(OPERATION_NAMES[target].cancel, {
    invalidates: [queryKeys.sessions(), queryKeys.courses('own')],
    onSuccess() {
      onClose();
      showToast(t(`cancellation.${target}.done`));
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`cancellation.${target}.title`)}
      message={message}
      confirmLabel={t(`cancellation.${target}.confirm`)}
      cancelLabel={t(`cancellation.${target}.keep`)}
      disabled={!preview.data}
      loading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(input)}
      onClose={onClose}
    >
      <Consequences preview={preview} />
    </ConfirmSheet>
  );
}

export function CancelSessionSheet({ course, session, onClose }) {
  const { t } = useTranslation('hosting');
  const message = t('cancellation.session.message', {
    start: session.start,
    timeZone: course.timeZone,
  });
  return (
    <CancellationSheet
      target="session"
      input={{ sessionId: session.id }}
      message={message}
      onClose={onClose}
    />
  );
}

export function CancelCourseSheet({ course, onClose }) {
  const { t } = useTranslation('hosting');
  const message = t('cancellation.course.message', { title: course.title });
  return (
    <CancellationSheet
      target="course"
      input={{ courseId: course.id }}
      message={message}
      onClose={onClose}
    />
  );
}
