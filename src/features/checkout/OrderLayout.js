import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError, Screen } from '../../components/index.js';
import { requiresBillingAddress } from '../../domain/pricing.js';
import { BillingAddressFields, useBillingAddressForm } from './BillingAddressFields.js';
import { PaymentFooter } from './PaymentFooter.js';

/** The checkout screen around `children`. `onPay(billingAddress)` gets null if none is required. */
export function OrderLayout({ payment, totalCents, onPay, children, ...footerProps }) {
  const { t } = useTranslation('checkout');
  const scrollRef = useRef(null);
  const billingForm = useBillingAddressForm({ onSubmit: onPay });
  const needsAddress = requiresBillingAddress(totalCents);

  function submitOrder() {
    if (!needsAddress) {
      onPay(null);
      return;
    }
    scrollRef.current?.scrollToEnd();
    billingForm.submit();
  }

  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      footer={
        <>
          {needsAddress ? <FormError form={billingForm} /> : null}
          <PaymentFooter
            payment={payment}
            totalCents={totalCents}
            onPay={submitOrder}
            {...footerProps}
          />
        </>
      }
    >
      {children}
      {needsAddress ? (
        <BillingAddressFields form={billingForm} editable={!payment.isLocked} />
      ) : null}
    </Screen>
  );
}
