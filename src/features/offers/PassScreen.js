import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { createRequestId, queryKeys, useOperation } from '../../api/index.js';
import {
  FormSwitchRow,
  IntegerField,
  MoneyField,
  Panel,
  SummaryRow,
} from '../../components/index.js';
import { calculateShare } from '../../domain/money.js';
import { useFormat } from '../../i18n/useFormat.js';
import { CourseField } from './CourseField.js';
import { createNewPassValues, createPassValues, passFormSchema } from './offerForms.js';
import { OfferFormScreen } from './OfferFormScreen.js';
import { OfferLoader } from './OfferLoader.js';
import { useOfferForm } from './useOfferForm.js';

function PriceComparison({ course, values }) {
  const { t } = useTranslation('offers');
  const { formatMoney } = useFormat();
  const { data: pass } = passFormSchema.safeParse(values);

  if (!course || !pass) return null;
  const ticketsTotalCents = course.priceCents * pass.visits;
  const savingCents = ticketsTotalCents - pass.priceCents;
  return (
    <Panel>
      <SummaryRow
        label={t('passes.perVisit')}
        amount={formatMoney(calculateShare(pass.priceCents, 1, pass.visits))}
      />
      <SummaryRow
        variant="muted"
        label={t('passes.singleTickets', { visits: pass.visits })}
        amount={formatMoney(ticketsTotalCents)}
      />
      <SummaryRow
        variant="muted"
        label={t(savingCents < 0 ? 'passes.surcharge' : 'passes.saving')}
        amount={formatMoney(Math.abs(savingCents))}
        amountColor={savingCents < 0 ? 'warning' : 'success'}
      />
    </Panel>
  );
}

/** `pass` is null for a new pass, which starts with `courseId` if there is one. */
function PassForm({ pass, courseId }) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const isNew = pass === null;
  const [passId] = useState(() => pass?.id ?? createRequestId());
  const savePass = useOperation('savePass', { invalidates: [queryKeys.passes()] });
  const form = useOfferForm({
    schema: passFormSchema,
    initialValues: isNew ? createNewPassValues(courseId) : createPassValues(pass, format),
    saveOffer: (input) => savePass.mutateAsync({ ...input, passId }),
    savedMessage: t('passes.saved'),
    tabName: 'passes',
  });
  const { data: course } = useCourse(form.values.courseId);

  return (
    <OfferFormScreen
      form={form}
      eyebrow={isNew ? null : t('passes.sold', { soldCount: pass.soldCount })}
      title={t(isNew ? 'passes.create' : 'passes.edit')}
      subtitle={
        isNew
          ? t('passes.explanation')
          : t('passes.editExplanation', { title: course?.title ?? '…' })
      }
      submitLabel={t('passes.save')}
    >
      {isNew ? (
        <CourseField form={form} course={course} />
      ) : (
        <FormSwitchRow
          form={form}
          name="active"
          title={t('statuses.active')}
          subtitle={t('passes.activeHint')}
        />
      )}
      <IntegerField form={form} name="visits" label={t('passes.visits')} />
      <MoneyField form={form} name="priceCents" label={t('passes.price')} />
      <IntegerField
        form={form}
        name="validDays"
        label={t('passes.validDays')}
        suffix={t('passes.daysSuffix')}
      />
      <PriceComparison course={course} values={form.values} />
    </OfferFormScreen>
  );
}

export function PassScreen() {
  const { t } = useTranslation('offers');
  const { courseId } = useLocalSearchParams();
  return (
    <OfferLoader collectionName="passes" title={t('passes.edit')}>
      {(pass) => <PassForm pass={pass} courseId={courseId} />}
    </OfferLoader>
  );
}
