import { useRouter } from 'expo-router';

import { showToast, useDiscardGuard, useZodForm } from '../../components/index.js';

/** A useZodForm result plus `discardSheet`. It opens the list `tabName` after `saveOffer(input)`. */
export function useOfferForm({ schema, initialValues, saveOffer, savedMessage, tabName }) {
  const router = useRouter();
  const form = useZodForm({
    schema,
    initialValues,
    async onSubmit(input) {
      await saveOffer(input);
      allowLeaving();
      showToast(savedMessage);
      router.dismissTo(`/offers?tab=${tabName}`);
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);
  return { ...form, discardSheet };
}
