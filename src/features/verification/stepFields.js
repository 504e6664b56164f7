import { lightFormat } from 'date-fns/lightFormat';
import { subYears } from 'date-fns/subYears';
import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormChoiceField,
  FormDateField,
  FormTextField,
  IdentifierField,
  Panel,
} from '../../components/index.js';
import { BUSINESS_TYPES, VAT_MODES } from '../../domain/verification.js';

const PICKER_INITIAL_AGE = 30;

function formatDateYearsAgo(yearCount) {
  return lightFormat(subYears(new Date(), yearCount), 'yyyy-MM-dd');
}

function IdentityFields({ form }) {
  const { t } = useTranslation('verification');
  const isIndividual = form.values.businessType === 'individual';
  return (
    <>
      <FormChoiceField
        form={form}
        name="businessType"
        label={t('fields.businessType')}
        options={BUSINESS_TYPES.map((value) => ({ value, label: t(`businessTypes.${value}`) }))}
      />
      <FormTextField
        form={form}
        name="legalName"
        label={t('fields.legalName')}
        hint={t(isIndividual ? 'hints.personalName' : 'hints.organizationName')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isIndividual ? 'name' : 'organization'}
        returnKeyType="done"
      />
      <FormDateField
        form={form}
        name="dateOfBirth"
        label={t('fields.dateOfBirth')}
        hint={isIndividual ? undefined : t('hints.representative')}
        display="spinner"
        initialDate={formatDateYearsAgo(PICKER_INITIAL_AGE)}
        maximumDate={formatDateYearsAgo(0)}
      />
    </>
  );
}

function AddressFields({ form, onSubmit }) {
  const { t } = useTranslation('verification');
  const postcodeRef = useRef(null);
  const cityRef = useRef(null);
  return (
    <>
      <FormTextField
        form={form}
        name="street"
        label={t('fields.street')}
        autoCapitalize="words"
        autoCorrect={false}
        // On Android, React Native maps "address-line1" to the region.
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => postcodeRef.current.focus()}
      />
      <FormTextField
        ref={postcodeRef}
        form={form}
        name="postcode"
        label={t('fields.postcode')}
        // Dutch and Irish postcodes contain letters, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="postal-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => cityRef.current.focus()}
      />
      <FormTextField
        ref={cityRef}
        form={form}
        name="city"
        label={t('fields.city')}
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

function TaxFields({ form }) {
  const { t } = useTranslation('verification');
  const vatOptions = VAT_MODES.map((value) => ({
    value,
    label: t(`vatModes.${value}.label`),
    description: t(`vatModes.${value}.description`),
  }));
  return (
    <>
      <IdentifierField
        form={form}
        name="taxNumber"
        label={t('fields.taxNumber')}
        hint={t('hints.taxNumber')}
        keyboardType="numbers-and-punctuation"
      />
      <FormChoiceField
        form={form}
        name="vatMode"
        variant="rows"
        label={t('fields.vatMode')}
        options={vatOptions}
      />
      {form.values.vatMode === 'rate' ? (
        <FormTextField
          form={form}
          name="vatPercent"
          label={t('fields.vatPercent')}
          hint={t('hints.vatPercent')}
          inputMode="decimal"
          suffix="%"
          numeral
        />
      ) : null}
    </>
  );
}

function PayoutFields({ form, onSubmit }) {
  const { t } = useTranslation('verification');

  // Grouping while typing would move the cursor.
  function groupIban() {
    const iban = form.values.iban.replace(/\s/g, '').toUpperCase();
    if (isValidIBAN(iban)) form.setFieldValue('iban', friendlyFormatIBAN(iban));
  }

  return (
    <>
      <IdentifierField
        form={form}
        name="iban"
        label={t('fields.iban')}
        hint={t('hints.iban', { legalName: form.values.legalName })}
        onBlur={groupIban}
        onSubmitEditing={onSubmit}
      />
      <Panel icon={Lock} title={t('privacy.title')} message={t('privacy.message')} />
    </>
  );
}

export const FIELDS_BY_STEP = {
  identity: IdentityFields,
  address: AddressFields,
  tax: TaxFields,
  payout: PayoutFields,
};
