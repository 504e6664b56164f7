import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRequestId, useOperation } from '../../api/index.js';
import { useOwnStudios } from '../../api/rooms.js';
import {
  Button,
  ConnectionBanner,
  FormError,
  Screen,
  showToast,
  useDiscardGuard,
  useZodForm,
} from '../../components/index.js';
import { studioSchema } from '../../domain/rooms.js';
import { EMPTY_VENUE, nestVenueError, useVenueCheck, VenueFields } from '../places/index.js';
import { EditorLoader } from './EditorLoader.js';

const studioFormSchema = z.object({ venue: studioSchema.omit({ studioId: true }) });

function StudioForm({ studio }) {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const [studioId] = useState(() => studio?.id ?? createRequestId());
  const saveStudio = useOperation('saveStudio');
  const checkVenue = useVenueCheck();

  const form = useZodForm({
    schema: studioFormSchema,
    initialValues: { venue: studio?.venue ?? EMPTY_VENUE },
    async onSubmit({ venue }) {
      await checkVenue(venue, 'venue');
      await saveStudio.mutateAsync({ studioId, ...venue }).catch((error) => {
        throw nestVenueError(error, 'venue');
      });
      allowLeaving();
      showToast(t('studio.saved'));
      if (studio) router.dismissTo('/my-rooms');
      else router.replace({ pathname: '/room-editor', params: { studioId } });
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t(studio ? 'studio.editTitle' : 'studio.newTitle')}
      subtitle={t('studio.subtitle')}
      fallbackHref="/my-rooms"
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t(studio ? 'studio.save' : 'studio.saveAndAddRoom')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <VenueFields form={form} name="venue" nameLabel={t('studio.name')} isNameRequired />
      {discardSheet}
    </Screen>
  );
}

export function StudioEditorScreen() {
  const { t } = useTranslation('rooms');
  const { studioId } = useLocalSearchParams();
  const studiosQuery = useOwnStudios();

  if (!studioId) return <StudioForm />;
  return (
    <EditorLoader query={studiosQuery} documentId={studioId} title={t('studio.editTitle')}>
      {(studio) => <StudioForm studio={studio} />}
    </EditorLoader>
  );
}
