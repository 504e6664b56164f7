import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOperation } from '../../api/index.js';
import {
  Button,
  ErrorState,
  FormChoiceField,
  FormError,
  FormTextField,
  Screen,
  showToast,
  useDiscardGuard,
  useLeaveScreen,
  useZodForm,
} from '../../components/index.js';
import { REPORT_REASONS, reportSchema, reportTargetSchema } from '../../domain/reports.js';
import { RequireAccount } from '../auth/index.js';

function ReportForm({ target }) {
  const { t } = useTranslation('moderation');
  const leaveScreen = useLeaveScreen();
  const createReport = useOperation('createReport');
  const form = useZodForm({
    schema: reportSchema,
    initialValues: { ...target, reason: null, comment: '' },
    async onSubmit(report) {
      const { isRepeat } = await createReport.mutateAsync(report);
      showToast(t(isRepeat ? 'alreadySent' : 'sent'));
      allowLeaving();
      leaveScreen();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.values.comment !== '');

  const footer = (
    <>
      <FormError form={form} />
      <Button label={t('submit')} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t(`titles.${target.targetType}`)} subtitle={t('subtitle')} footer={footer}>
      <FormChoiceField
        form={form}
        name="reason"
        variant="rows"
        label={t('reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <FormTextField
        form={form}
        name="comment"
        multiline
        optional={form.values.reason !== 'other'}
        label={t('comment')}
      />
      {discardSheet}
    </Screen>
  );
}

export function ReportScreen() {
  const { t } = useTranslation('moderation');
  const { data: target } = reportTargetSchema.safeParse(useLocalSearchParams());

  if (!target) {
    return (
      <Screen>
        <ErrorState error={{ code: 'not-found' }} />
      </Screen>
    );
  }
  return (
    <RequireAccount title={t('title')} message={t('guestMessage')}>
      <ReportForm target={target} />
    </RequireAccount>
  );
}
