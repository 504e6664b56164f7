import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { Field, FormTextField, Section, SwitchRow } from '../../components/index.js';
import { hasSellerRole, SELLER_ROLES } from '../../domain/profile.js';
import { PlaceField } from '../places/index.js';
import { ProfilePhotoField } from './ProfilePhotoField.js';

const MAX_CITY_SUGGESTIONS = 3;

/** Photo, name, city and role toggles for a `form` from useProfileForm. `scrollRef` is the Screen's. */
export function ProfileFields({ form, scrollRef }) {
  const { t } = useTranslation('auth');
  const { profile } = useSession();
  const isSeller = profile !== null && hasSellerRole(profile);
  const cityRef = useRef(null);
  const { city, roles } = form.values;

  function setRole(role, isOn) {
    const otherRoles = roles.filter((otherRole) => otherRole !== role);
    form.setFieldValue('roles', isOn ? [...otherRoles, role] : otherRoles);
  }

  return (
    <>
      <ProfilePhotoField form={form} />
      <FormTextField
        form={form}
        name="displayName"
        label={t('profileForm.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => cityRef.current.focus()}
      />
      <PlaceField
        ref={cityRef}
        scrollRef={scrollRef}
        label={t('profileForm.city')}
        value={city}
        error={form.getFieldError('city')}
        maxSuggestions={MAX_CITY_SUGGESTIONS}
        returnKeyType="done"
        onChangeText={(text) => form.setFieldValue('city', text)}
        onSelect={(candidate) => form.setFieldValue('city', candidate.city)}
      />
      <Field error={form.getFieldError('roles')}>
        <Section title={t(isSeller ? 'profileForm.sellerRolesTitle' : 'profileForm.rolesTitle')}>
          {SELLER_ROLES.map((role) => (
            <SwitchRow
              key={role}
              title={t(`profileForm.${role}`)}
              subtitle={t(`profileForm.${role}Hint`)}
              value={roles.includes(role)}
              onChange={(isOn) => setRole(role, isOn)}
            />
          ))}
        </Section>
      </Field>
    </>
  );
}
