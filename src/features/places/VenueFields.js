import { getIn } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, FormTextField, Skeleton, SkeletonGroup } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { radii, spacing } from '../../theme/index.js';
import { useVenueLookup } from './useVenueLookup.js';
import { MAP_HEIGHT, VenuePinField } from './VenuePinField.js';

/**
 * Edits a `venueSchema` value (start from EMPTY_VENUE) at `name` of `form`. Optional: `nameLabel`,
 * `isNameRequired`. In onSubmit, await `useVenueCheck()`, and pass a failed save to `nestVenueError`.
 */
export function VenueFields({ form, name, nameLabel, isNameRequired = false }) {
  const { t, i18n } = useTranslation('geocoding');
  const venue = getIn(form.values, name);
  const lookup = useVenueLookup(venue);
  const unmatchedField =
    lookup.error?.code === 'address-not-found' ? lookup.error.details.field : null;

  function bindAddressField(field) {
    const path = `${name}.${field}`;
    return {
      form,
      name: path,
      label: t(field),
      autoCorrect: false,
      error:
        field === unmatchedField ? describeError(i18n, lookup.error) : form.getFieldError(path),
      // Autofill changes several fields before the next render, so each sets only its own path.
      onChangeText(text) {
        form.setFieldValue(path, text);
        // A pin confirms one address only.
        form.setFieldValue(`${name}.pin`, null);
      },
    };
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        form={form}
        name={`${name}.name`}
        label={nameLabel ?? t('venueName')}
        optional={!isNameRequired}
        autoCapitalize="words"
      />
      <FormTextField
        {...bindAddressField('street')}
        autoCapitalize="words"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <View style={styles.row}>
        <FormTextField
          {...bindAddressField('postcode')}
          autoCapitalize="characters"
          autoComplete="postal-code"
          keyboardType="numbers-and-punctuation"
          style={styles.postcode}
        />
        <FormTextField
          {...bindAddressField('city')}
          autoCapitalize="words"
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          style={styles.city}
        />
      </View>
      {lookup.isLoading ? (
        <SkeletonGroup>
          <Skeleton height={MAP_HEIGHT} radius={radii.card} />
        </SkeletonGroup>
      ) : null}
      {lookup.error && !unmatchedField ? (
        <Banner
          title={t('lookupFailed')}
          message={describeError(i18n, lookup.error)}
          action={{ label: t('common:actions.retry'), onPress: () => lookup.refetch() }}
        />
      ) : null}
      {lookup.data ? (
        <VenuePinField
          key={lookup.data.candidates[0].label}
          candidates={lookup.data.candidates}
          value={venue.pin}
          error={form.getFieldError(`${name}.pin`)}
          onChange={(pin) => form.setFieldValue(`${name}.pin`, pin)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  postcode: { flexGrow: 2, flexBasis: 100 },
  city: { flexGrow: 3, flexBasis: 150 },
});
