import { useTranslation } from 'react-i18next';

import { queryKeys, useOperation, useSession } from '../../api/index.js';
import { useZodForm } from '../../components/index.js';
import { listSellerRoles, profileSchema } from '../../domain/profile.js';
import { usePhotoUpload } from '../photos/index.js';
import { useSignUpStore } from './useSignUpStore.js';

/**
 * The form that ProfileFields renders, filled from the current profile if there is one. It is a
 * useZodForm result plus `photoUpload`. `onSaved(values)` runs after the server has stored it.
 */
export function useProfileForm({ onSaved } = {}) {
  const { i18n } = useTranslation();
  const { profile } = useSession();
  const suggestedName = useSignUpStore((state) => state.suggestedName);
  const photoUpload = usePhotoUpload();
  const saveProfile = useOperation('saveProfile', {
    invalidates: [queryKeys.profile(), queryKeys.publicProfiles()],
  });

  const form = useZodForm({
    schema: profileSchema,
    initialValues: {
      displayName: profile?.displayName ?? suggestedName,
      city: profile?.city ?? '',
      photoId: profile?.photoId ?? null,
      roles: profile ? listSellerRoles(profile) : [],
      language: profile?.language ?? i18n.language,
    },
    async onSubmit(values) {
      await saveProfile.mutateAsync(values);
      onSaved?.(values);
    },
  });

  return { ...form, photoUpload };
}
