import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { useVerification } from '../../api/verification.js';
import { RequireSeller } from './RequireSeller.js';
import { createResubmissionValues, EMPTY_VALUES } from './verificationForm.js';
import { VerificationStatus } from './VerificationStatus.js';
import { VerificationSteps } from './VerificationSteps.js';

function SubmittedVerification({ status }) {
  const verification = useVerification();
  const [isResubmitting, setIsResubmitting] = useState(false);

  if (isResubmitting && ['rejected', 'verified'].includes(status)) {
    return (
      <VerificationSteps
        defaultValues={createResubmissionValues(verification.data)}
        onSubmitted={() => setIsResubmitting(false)}
      />
    );
  }
  return (
    <VerificationStatus verification={verification} onResubmit={() => setIsResubmitting(true)} />
  );
}

function VerificationFlow() {
  const { verificationStatus, city } = useSession().profile;
  if (verificationStatus !== 'none') return <SubmittedVerification status={verificationStatus} />;
  return <VerificationSteps defaultValues={{ ...EMPTY_VALUES, city }} />;
}

export function VerificationScreen() {
  const { t } = useTranslation('verification');
  return (
    <RequireSeller title={t('title')}>
      <VerificationFlow />
    </RequireSeller>
  );
}
