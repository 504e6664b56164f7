import { useCallback, useState } from 'react';

import { useHardwareBack } from '../../components/index.js';
import { STEP_SCHEMAS } from './courseFormSchemas.js';

export const STEPS = [...Object.keys(STEP_SCHEMAS), 'review'];

/**
 * A stack of steps, which Android's back button pops. A step leads to the next in order, or to the
 * review if it was opened from there or the course `isStored`.
 */
export function useStepHistory(initialHistory, { isStored }) {
  const [stepHistory, setStepHistory] = useState(initialHistory);
  const step = stepHistory.at(-1);
  const canGoBack = stepHistory.length > 1;
  const isReviewed = stepHistory.includes('review');
  const nextStep = isStored || isReviewed ? 'review' : STEPS[STEPS.indexOf(step) + 1];

  const goBack = useCallback(() => setStepHistory((history) => history.slice(0, -1)), []);
  useHardwareBack(canGoBack ? goBack : undefined);

  function openStep(openedStep) {
    if (openedStep !== step) setStepHistory([...stepHistory, openedStep]);
  }

  function goForward() {
    if (isReviewed) setStepHistory(stepHistory.slice(0, stepHistory.indexOf('review') + 1));
    else openStep(nextStep);
  }

  return { step, nextStep, stepHistory, canGoBack, goBack, goForward, openStep };
}
