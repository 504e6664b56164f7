import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation } from '../../api/index.js';
import {
  Button,
  ConnectionBanner,
  FormChoiceField,
  FormError,
  FormTextField,
  Screen,
  useDiscardGuard,
  useZodForm,
} from '../../components/index.js';
import { PROBLEM_CATEGORIES, problemReportSchema } from '../../domain/disputes.js';

/** The new dispute arrives through a live query and replaces this form. */
export function ProblemForm({ order }) {
  const { t } = useTranslation('account');
  const reportProblem = useOperation('reportProblem', { invalidates: [queryKeys.disputes()] });
  const form = useZodForm({
    schema: problemReportSchema,
    initialValues: { orderId: order.id, category: null, description: '' },
    onSubmit: (report) => reportProblem.mutateAsync(report),
  });
  const { discardSheet } = useDiscardGuard(form.values.description !== '');

  const footer = (
    <>
      <FormError form={form} />
      <Button label={t('problem.submit')} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen
      title={t('problem.title')}
      subtitle={order.title}
      fallbackHref={`/purchases/${order.id}`}
      banner={<ConnectionBanner />}
      footer={footer}
    >
      <FormChoiceField
        form={form}
        name="category"
        variant="rows"
        label={t('problem.category')}
        options={PROBLEM_CATEGORIES.map((value) => ({
          value,
          label: t(`problem.categories.${value}`),
        }))}
      />
      <FormTextField
        form={form}
        name="description"
        multiline
        label={t('problem.description')}
        hint={t('problem.descriptionHint')}
      />
      {discardSheet}
    </Screen>
  );
}
