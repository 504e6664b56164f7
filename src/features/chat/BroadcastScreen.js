import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createRequestId, useOperation } from '../../api/index.js';
import {
  Button,
  ConnectionBanner,
  FormError,
  FormTextField,
  Screen,
  showToast,
  useDiscardGuard,
  useLeaveScreen,
  useZodForm,
} from '../../components/index.js';
import { broadcastSchema } from '../../domain/chat.js';
import { HOURLY_LIMITS } from '../../domain/limits.js';
import { AudienceField } from './AudienceField.js';

export function BroadcastScreen() {
  const { t } = useTranslation('chat');
  const leaveScreen = useLeaveScreen('/inbox');
  const { courseId = null } = useLocalSearchParams();
  const sendBroadcast = useOperation('sendBroadcast');
  const lastRequest = useRef(null);

  // A retry after a timeout keeps its requestId; edited input is a new broadcast.
  function createRequest(values) {
    const request = lastRequest.current;
    const isRetry = request?.courseId === values.courseId && request?.body === values.body;
    if (!isRetry) lastRequest.current = { ...values, requestId: createRequestId() };
    return lastRequest.current;
  }

  const form = useZodForm({
    schema: broadcastSchema,
    initialValues: { courseId, body: '' },
    async onSubmit(values) {
      const { courseCount } = await sendBroadcast.mutateAsync(createRequest(values));
      showToast(t('broadcast.sent', { count: courseCount }));
      allowLeaving();
      leaveScreen();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.values.body.trim() !== '');

  return (
    <Screen
      title={t('broadcast.title')}
      subtitle={t('broadcast.subtitle')}
      fallbackHref="/inbox"
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('broadcast.submit')} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <AudienceField
        courseId={form.values.courseId}
        onChange={(nextCourseId) => form.setFieldValue('courseId', nextCourseId)}
      />
      <FormTextField
        multiline
        form={form}
        name="body"
        label={t('broadcast.body')}
        placeholder={t('broadcast.placeholder')}
        hint={t('broadcast.hint', { limit: HOURLY_LIMITS.broadcasts })}
      />
      {discardSheet}
    </Screen>
  );
}
