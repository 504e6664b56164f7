import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';

import { createRequestId, createUserStoreHook, queryKeys, useOperation } from '../../api/index.js';
import { useZodForm } from '../../components/index.js';
import { createFormSchema, createSteps, listStepFields } from './verificationForm.js';

const useDraftStore = createUserStoreHook('verificationDraft', (set) => ({
  draft: null,
  // The IBAN is never written to the device.
  saveDraft: (values) => set({ draft: { ...values, iban: '' } }),
  clearDraft: () => set({ draft: null }),
}));

/** One form over several steps. A stored draft takes precedence over `defaultValues`. */
export function useVerificationForm({ defaultValues, onSubmitted }) {
  const { draft, saveDraft, clearDraft } = useDraftStore((state) => state);
  const [initialValues] = useState(draft ?? defaultValues);
  const [steps] = useState(() => createSteps(lightFormat(new Date(), 'yyyy-MM-dd')));
  const [schema] = useState(() => createFormSchema(steps));
  const [stepIndex, setStepIndex] = useState(0);
  const submitVerification = useOperation('submitVerification', {
    invalidates: [queryKeys.verification()],
  });
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  function openStepOfField(fieldName) {
    const index = steps.findIndex((candidate) => listStepFields(candidate).includes(fieldName));
    if (index !== -1) setStepIndex(index);
  }

  const form = useZodForm({
    schema,
    initialValues,
    async onSubmit(input) {
      try {
        await submitVerification.mutateAsync({ ...input, requestId: createRequestId() });
      } catch (error) {
        openStepOfField(error.details?.field);
        throw error;
      }
      clearDraft();
      onSubmitted?.();
    },
  });

  const { values } = form;
  useEffect(() => {
    saveDraft(values);
  }, [values, saveDraft]);

  function submitStep() {
    if (isLastStep) form.submit();
    else if (step.schema.safeParse(values).success) setStepIndex(stepIndex + 1);
    else listStepFields(step).forEach((fieldName) => form.setFieldTouched(fieldName));
  }

  return { form, step, stepIndex, stepCount: steps.length, isLastStep, setStepIndex, submitStep };
}
