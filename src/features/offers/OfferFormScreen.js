import { Button, ConnectionBanner, FormError, Screen } from '../../components/index.js';

/** The frame of both forms. `form` is from useOfferForm. */
export function OfferFormScreen({ form, submitLabel, children, ...screenProps }) {
  return (
    <Screen
      {...screenProps}
      fallbackHref="/offers"
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError form={form} />
          <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {children}
      {form.discardSheet}
    </Screen>
  );
}
