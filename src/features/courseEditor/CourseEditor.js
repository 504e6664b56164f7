import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormError,
  IconButton,
  Screen,
  showToast,
  StepProgress,
  useLeaveScreen,
} from '../../components/index.js';
import { CoursePreview } from './CoursePreview.js';
import { RestoredDraftBanner } from './RestoredDraftBanner.js';
import { ReviewActions } from './ReviewActions.js';
import { DetailsStep } from './steps/DetailsStep.js';
import { PhotosStep } from './steps/PhotosStep.js';
import { PriceStep } from './steps/PriceStep.js';
import { ReviewStep } from './steps/ReviewStep.js';
import { ScheduleStep } from './steps/ScheduleStep.js';
import { VenueStep } from './steps/VenueStep.js';
import { useCourseEditor } from './useCourseEditor.js';
import { useEditorStart } from './useEditorStart.js';
import { STEPS } from './useStepHistory.js';

const STEP_COMPONENTS = {
  details: DetailsStep,
  photos: PhotosStep,
  schedule: ScheduleStep,
  venue: VenueStep,
  price: PriceStep,
  review: ReviewStep,
};

/** Edits `course`, duplicates `sourceCourse`, or creates a course if neither is given. */
export function CourseEditor({ course, sourceCourse, initialStep, onReset }) {
  const { t } = useTranslation('courseEditor');
  const leaveScreen = useLeaveScreen('/my-courses');
  const scrollRef = useRef(null);
  const start = useEditorStart({ course, sourceCourse, initialStep });
  const editor = useCourseEditor(start);
  const [isUploading, setIsUploading] = useState(false);
  const { form, steps, draft } = editor;
  const { step } = steps;

  if (step === 'preview') return <CoursePreview editor={editor} />;

  const Step = STEP_COMPONENTS[step];
  const progress = { step: STEPS.indexOf(step) + 1, stepCount: STEPS.length };
  const showsRestoredDraft =
    start.isRestored && draft.hasChanges && steps.stepHistory === start.stepHistory;

  function closeEditor() {
    if (draft.hasChanges) showToast(t('toasts.keptOnPhone'), { tone: 'info' });
    leaveScreen();
  }

  function discardDraft() {
    draft.discardDraft();
    onReset();
  }

  return (
    <Screen
      // A new key scrolls each step to its top.
      key={step}
      scrollRef={scrollRef}
      barTitle={t(course ? 'editCourse' : 'newCourse')}
      onBack={steps.canGoBack ? steps.goBack : closeEditor}
      actions={
        steps.canGoBack ? <IconButton icon={X} label={t('close')} onPress={closeEditor} /> : null
      }
      progress={course ? null : <StepProgress {...progress} />}
      eyebrow={course ? undefined : t('common:step', progress)}
      title={t(`${step}.title`)}
      banner={showsRestoredDraft ? <RestoredDraftBanner onDiscard={discardDraft} /> : null}
      footer={
        <>
          <FormError form={form} />
          {step === 'review' ? (
            <ReviewActions editor={editor} isUploading={isUploading} />
          ) : (
            <Button
              label={t(steps.nextStep === 'review' ? 'actions.review' : 'common:actions.continue')}
              loading={form.isSubmitting}
              disabled={step === 'photos' && isUploading}
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      <Step editor={editor} scrollRef={scrollRef} onUploadingChange={setIsUploading} />
    </Screen>
  );
}
