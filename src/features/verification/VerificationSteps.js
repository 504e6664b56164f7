import { useTranslation } from 'react-i18next';

import {
  Button,
  ConnectionBanner,
  ErrorBanner,
  Screen,
  StepProgress,
  TextButton,
  useDiscardGuard,
  useHardwareBack,
  useLeaveScreen,
} from '../../components/index.js';
import { FIELDS_BY_STEP } from './stepFields.js';
import { useVerificationForm } from './useVerificationForm.js';

export function VerificationSteps({ defaultValues, onSubmitted }) {
  const { t } = useTranslation('verification');
  const leaveScreen = useLeaveScreen('/hosting');
  const { form, step, stepIndex, stepCount, isLastStep, setStepIndex, submitStep } =
    useVerificationForm({ defaultValues, onSubmitted });
  // The draft keeps every other field.
  const { discardSheet } = useDiscardGuard(form.values.iban !== '');
  const StepFields = FIELDS_BY_STEP[step.name];
  const position = { step: stepIndex + 1, stepCount };

  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={step.name}
      barTitle={t('title')}
      actions={<TextButton label={t('later')} onPress={leaveScreen} />}
      progress={<StepProgress {...position} />}
      eyebrow={t('common:step', position)}
      title={t(`steps.${step.name}.title`)}
      subtitle={t(`steps.${step.name}.subtitle`)}
      banner={<ConnectionBanner offlineMessage={t('offline')} />}
      onBack={showPreviousStep ?? leaveScreen}
      footer={
        <>
          <ErrorBanner error={form.formError} />
          <Button
            label={t(isLastStep ? 'submit' : 'common:actions.continue')}
            loading={form.isSubmitting}
            onPress={submitStep}
          />
        </>
      }
    >
      <StepFields form={form} onSubmit={submitStep} />
      {discardSheet}
    </Screen>
  );
}
