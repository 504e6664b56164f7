import { useRef, useState } from 'react';
import { z } from 'zod';

import { useCourse, useScheduledSessions } from '../../api/courses.js';
import { useCancelledSessions } from '../../api/hosting.js';
import { isConnectionError } from '../../api/index.js';
import { useZodForm } from '../../components/index.js';
import { toLocalDate } from '../../domain/dates.js';
import { nestVenueError, useVenueCheck } from '../places/index.js';
import { findErrorStep, parseCourseValues, STEP_SCHEMAS } from './courseFormSchemas.js';
import {
  assertDateNotCancelled,
  assertUpcomingDates,
  countAffectedTickets,
} from './scheduleChecks.js';
import { useCourseActions } from './useCourseActions.js';
import { useCourseRoom } from './useCourseRoom.js';
import { useDraftSync } from './useDraftSync.js';
import { useStepHistory } from './useStepHistory.js';

// The review validates inside onSubmit, so that an invalid field opens its step.
const REVIEW_SCHEMA = z.object({});

/** The state of the editor. `start` is the result of `useEditorStart`. */
export function useCourseEditor(start) {
  const { courseId } = start;
  const course = useCourse(courseId).data ?? null;
  const isPublished = course?.status === 'published';
  const sessionsQuery = useScheduledSessions(isPublished ? courseId : null);
  const steps = useStepHistory(start.stepHistory, { isStored: course !== null });
  const { saveCourse, followUps } = useCourseActions(courseId);
  const checkVenue = useVenueCheck();
  // A ref, because form.submit() calls onSubmit before a state update has rendered.
  const requestedAction = useRef(null);
  const [runningAction, setRunningAction] = useState(null);
  const timeZone = course?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const cancelledSessions = useCancelledSessions(isPublished ? courseId : null).data ?? [];
  const cancelledDates = cancelledSessions.map((session) => toLocalDate(session.start, timeZone));

  const form = useZodForm({
    schema: STEP_SCHEMAS[steps.step] ?? REVIEW_SCHEMA,
    initialValues: start.values,
    onSubmit: (stepInput) => (steps.step === 'review' ? submitReview() : submitStep(stepInput)),
  });
  const room = useCourseRoom({ form, courseId, course, sessions: sessionsQuery.data });
  const draft = useDraftSync({
    initialKey: start.draftKey,
    baseValues: start.baseValues,
    courseId,
    values: form.values,
    stepHistory: steps.stepHistory,
  });

  function hideValidationErrors() {
    form.setFormikState((state) => ({ ...state, touched: {}, submitCount: 0 }));
  }

  async function submitStep({ schedule, venue }) {
    if (schedule) {
      assertUpcomingDates(schedule, timeZone, new Date());
      assertDateNotCancelled(schedule, cancelledDates);
    }
    if (venue) {
      // Without a connection the user can go on, since saveCourse checks the address again.
      await checkVenue(venue, 'venue').catch((error) => {
        if (!isConnectionError(error)) throw error;
      });
    }
    hideValidationErrors();
    steps.goForward();
  }

  async function submitReview() {
    const action = requestedAction.current;
    setRunningAction(action);
    try {
      const { input, error } = parseCourseValues(form.values);
      if (error) throw error;
      await saveCourse(input);
      draft.markSaved(form.values);
      hideValidationErrors();
      await followUps[action]({ roomId: room.roomId });
    } catch (error) {
      const formError = nestVenueError(error, 'venue');
      const errorStep = findErrorStep(formError);
      if (errorStep) steps.openStep(errorStep);
      throw formError;
    } finally {
      setRunningAction(null);
    }
  }

  /** `action` is a key of `followUps`. */
  function runAction(action) {
    requestedAction.current = action;
    return form.submit();
  }

  function getAffectedTicketCount() {
    const { input } = parseCourseValues(form.values);
    if (!isPublished || !input) return 0;
    const sessions = sessionsQuery.data ?? [];
    return countAffectedTickets({ course, input, sessions, now: new Date() });
  }

  return {
    courseId,
    course,
    isPublished,
    isLoadingSessions: isPublished && sessionsQuery.data === undefined,
    timeZone,
    cancelledDates,
    form,
    steps,
    room,
    draft,
    runningAction,
    runAction,
    getAffectedTicketCount,
  };
}
