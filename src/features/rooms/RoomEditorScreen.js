import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRequestId, useOperation, useSession } from '../../api/index.js';
import { useOwnRooms } from '../../api/rooms.js';
import {
  Button,
  ConnectionBanner,
  FormError,
  Screen,
  Section,
  showToast,
  StepProgress,
  useDiscardGuard,
  useHardwareBack,
  useZodForm,
} from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { EditorLoader } from './EditorLoader.js';
import {
  createEmptyValues,
  STEP_NAMES,
  STEP_SCHEMAS,
  toFormValues,
  toRoomInput,
} from './roomForm.js';
import { RoomStepFields } from './RoomStepFields.js';

const LAST_STEP_INDEX = STEP_NAMES.length - 1;

/** A new room is entered step by step. An existing `room` shows all steps on one page. */
function RoomForm({ room, studioId }) {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const format = useFormat();
  const isVerified = useSession().profile.verificationStatus === 'verified';
  const scrollRef = useRef(null);
  const [roomId] = useState(() => room?.id ?? createRequestId());
  const [stepIndex, setStepIndex] = useState(room ? LAST_STEP_INDEX : 0);
  const [isUploading, setIsUploading] = useState(false);
  const saveRoom = useOperation('saveRoom');
  const isLastStep = stepIndex === LAST_STEP_INDEX;

  function showStep(index) {
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const showPreviousStep = !room && stepIndex > 0 ? () => showStep(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  const form = useZodForm({
    schema: STEP_SCHEMAS[stepIndex],
    initialValues: room ? toFormValues(room, format) : createEmptyValues({ isVerified }),
    async onSubmit(values, { setFormikState }) {
      if (!isLastStep) {
        // The next step starts without error messages.
        setFormikState((state) => ({ ...state, submitCount: 0, touched: {} }));
        showStep(stepIndex + 1);
        return;
      }
      await saveRoom.mutateAsync({ roomId, studioId, ...toRoomInput(values) });
      allowLeaving();
      showToast(t('editor.saved'));
      router.dismissTo('/my-rooms');
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);

  const renderFields = (stepName) => (
    <RoomStepFields
      stepName={stepName}
      form={form}
      isVerified={isVerified}
      onUploadingChange={setIsUploading}
    />
  );
  const step = { step: stepIndex + 1, stepCount: STEP_NAMES.length };
  const headerProps = room
    ? { eyebrow: room.studioName, title: t('editor.editTitle') }
    : {
        barTitle: t('editor.newTitle'),
        progress: <StepProgress {...step} />,
        eyebrow: t('common:step', step),
        title: t(`editor.steps.${STEP_NAMES[stepIndex]}`),
      };

  return (
    <Screen
      {...headerProps}
      scrollRef={scrollRef}
      fallbackHref="/my-rooms"
      onBack={showPreviousStep}
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t(isLastStep ? 'editor.save' : 'common:actions.continue')}
            loading={form.isSubmitting}
            disabled={isUploading}
            onPress={form.submit}
          />
        </>
      }
    >
      {room
        ? STEP_NAMES.map((stepName) => (
            <Section key={stepName} title={t(`editor.steps.${stepName}`)} gap={spacing.lg}>
              {renderFields(stepName)}
            </Section>
          ))
        : renderFields(STEP_NAMES[stepIndex])}
      {discardSheet}
    </Screen>
  );
}

export function RoomEditorScreen() {
  const { t } = useTranslation('rooms');
  const { roomId, studioId } = useLocalSearchParams();
  const roomsQuery = useOwnRooms();

  if (studioId) return <RoomForm studioId={studioId} />;
  return (
    <EditorLoader query={roomsQuery} documentId={roomId} title={t('editor.editTitle')}>
      {(room) => <RoomForm room={room} studioId={room.studioId} />}
    </EditorLoader>
  );
}
