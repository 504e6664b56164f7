import { useState } from 'react';

import { createRequestId, useSession } from '../../api/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import {
  convertCourseToValues,
  createDuplicateValues,
  createEmptyValues,
} from './courseFormValues.js';
import { useDraftStore } from './useDraftStore.js';
import { STEPS } from './useStepHistory.js';

function describeOrigin({ course, sourceCourse }, options) {
  if (course) return { draftKey: course.id, baseValues: convertCourseToValues(course, options) };
  if (!sourceCourse) return { draftKey: 'new', baseValues: createEmptyValues(options.city) };
  return {
    draftKey: `duplicate/${sourceCourse.id}`,
    baseValues: createDuplicateValues(sourceCourse, options),
  };
}

/** Decides once what the editor opens with: the draft on the phone, or else the stored values. */
export function useEditorStart({ course, sourceCourse, initialStep }) {
  const { profile } = useSession();
  const { formatMoneyInput } = useFormat();
  const findDraft = useDraftStore((state) => state.findDraft);

  const [start] = useState(() => {
    const options = { city: profile.city, formatMoneyInput };
    const origin = describeOrigin({ course, sourceCourse }, options);
    const draft = findDraft(origin.draftKey);
    const storedCourseHistory = [STEPS.includes(initialStep) ? initialStep : 'review'];
    return {
      ...origin,
      courseId: course?.id ?? draft?.courseId ?? createRequestId(),
      values: draft?.values ?? origin.baseValues,
      stepHistory: course ? storedCourseHistory : (draft?.stepHistory ?? [STEPS[0]]),
      isRestored: draft !== null,
    };
  });
  return start;
}
