import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation } from '../../api/index.js';
import {
  FormChoiceField,
  FormDateField,
  FormSwitchRow,
  IdentifierField,
  IntegerField,
  MoneyField,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { codeFormSchema, createCodeValues } from './offerForms.js';
import { OfferFormScreen } from './OfferFormScreen.js';
import { OfferLoader } from './OfferLoader.js';
import { useOfferForm } from './useOfferForm.js';

const DISCOUNT_TYPES = ['percent', 'amount'];

/** `discountCode` is null for a new code. The text of an existing one is its id and cannot change. */
function CodeForm({ discountCode }) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const isNew = discountCode === null;
  const [today] = useState(() => lightFormat(new Date(), 'yyyy-MM-dd'));
  const saveCode = useOperation(isNew ? 'createDiscountCode' : 'updateDiscountCode', {
    invalidates: [queryKeys.discountCodes()],
  });
  const form = useOfferForm({
    schema: codeFormSchema,
    initialValues: createCodeValues(discountCode, format),
    saveOffer: saveCode.mutateAsync,
    savedMessage: t('codes.saved'),
    tabName: 'codes',
  });

  return (
    <OfferFormScreen
      form={form}
      eyebrow={isNew ? null : t('codes.uses', { count: discountCode.uses })}
      title={isNew ? t('codes.create') : discountCode.code}
      subtitle={t('codes.explanation')}
      submitLabel={t('codes.save')}
    >
      {isNew ? (
        <IdentifierField
          form={form}
          name="code"
          label={t('codes.code')}
          hint={t('codes.codeHint')}
        />
      ) : (
        <FormSwitchRow
          form={form}
          name="active"
          title={t('statuses.active')}
          subtitle={t('codes.activeHint')}
        />
      )}
      <FormChoiceField
        form={form}
        name="discountType"
        label={t('codes.discountType')}
        options={DISCOUNT_TYPES.map((value) => ({ value, label: t(`codes.types.${value}`) }))}
      />
      {form.values.discountType === 'percent' ? (
        <IntegerField form={form} name="percentOff" label={t('codes.percentLabel')} suffix="%" />
      ) : (
        <MoneyField
          form={form}
          name="amountOffCents"
          label={t('codes.amountLabel')}
          hint={t('codes.amountHint')}
        />
      )}
      <IntegerField
        form={form}
        name="maxUses"
        label={t('codes.maxUses')}
        placeholder={t('codes.noLimit')}
        numeral={false}
        optional
      />
      <FormDateField
        form={form}
        name="validUntil"
        label={t('codes.validUntil')}
        placeholder={t('codes.noEndDate')}
        minimumDate={today}
        optional
        clearable
      />
    </OfferFormScreen>
  );
}

export function CodeScreen() {
  const { t } = useTranslation('offers');
  return (
    <OfferLoader collectionName="discountCodes" title={t('codes.edit')}>
      {(discountCode) => <CodeForm discountCode={discountCode} />}
    </OfferLoader>
  );
}
