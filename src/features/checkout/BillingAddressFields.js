import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { FormTextField, Section, useZodForm } from '../../components/index.js';
import { billingAddressSchema } from '../../domain/orders.js';
import { BILLING_ADDRESS_THRESHOLD_CENTS } from '../../domain/pricing.js';
import { spacing } from '../../theme/index.js';
import { useCartStore } from './useCartStore.js';

const FIELDS = [
  { name: 'name', autoComplete: 'name', autoCapitalize: 'words' },
  { name: 'street', autoComplete: 'street-address', autoCapitalize: 'words' },
  { name: 'postcode', autoComplete: 'postal-code', autoCapitalize: 'characters' },
  { name: 'city', autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
];

/** The address is stored as it is typed, and prefills the next order. */
export function useBillingAddressForm({ onSubmit }) {
  const { profile } = useSession();
  const storedAddress = useCartStore((state) => state.billingAddress);
  const setBillingAddress = useCartStore((state) => state.setBillingAddress);
  const form = useZodForm({
    schema: billingAddressSchema,
    initialValues: storedAddress ?? {
      name: profile.displayName,
      street: '',
      postcode: '',
      city: profile.city,
    },
    onSubmit: (billingAddress) => onSubmit(billingAddress),
  });
  const { values, dirty } = form;

  useEffect(() => {
    if (dirty) setBillingAddress(values);
  }, [dirty, values, setBillingAddress]);

  return form;
}

export function BillingAddressFields({ form, editable = true }) {
  const { t } = useTranslation('checkout');
  const inputsRef = useRef([]);

  return (
    <Section
      title={t('billing.title')}
      subtitle={t('billing.reason', { thresholdCents: BILLING_ADDRESS_THRESHOLD_CENTS })}
      gap={spacing.lg}
    >
      {FIELDS.map((fieldProps, index) => {
        const isLast = index === FIELDS.length - 1;
        return (
          <FormTextField
            key={fieldProps.name}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            form={form}
            label={t(`billing.${fieldProps.name}`)}
            editable={editable}
            autoCorrect={false}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            {...fieldProps}
          />
        );
      })}
    </Section>
  );
}
