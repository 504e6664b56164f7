import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ChoiceField, Field } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { radii, spacing } from '../../theme/index.js';
import { requiresPin } from './venue.js';

export const MAP_HEIGHT = 200;
const REGION_DELTA = 0.02;

function createRegion({ lat, lng }) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: REGION_DELTA,
    longitudeDelta: REGION_DELTA,
  };
}

/** `value` is the confirmed pin or null. Moving the pin withdraws the confirmation. */
export function VenuePinField({ candidates, value, error, onChange }) {
  const { t } = useTranslation('geocoding');
  const { MapView } = useServices();
  const isAmbiguous = candidates.length > 1;
  const [candidateIndex, setCandidateIndex] = useState(isAmbiguous ? null : 0);
  const [center, setCenter] = useState(value ?? (isAmbiguous ? null : candidates[0]));
  const [movedPin, setMovedPin] = useState(null);
  const pin = value ?? movedPin ?? center;
  const isConfirmed = value !== null || (!requiresPin(candidates) && movedPin === null);

  function movePin(coordinates) {
    setMovedPin(coordinates);
    onChange(null);
  }

  function selectCandidate(index) {
    setCandidateIndex(index);
    setCenter(candidates[index]);
    movePin(candidates[index]);
  }

  return (
    <View style={styles.content}>
      {isAmbiguous && value === null ? (
        <ChoiceField
          variant="rows"
          label={t('chooseCandidate')}
          options={candidates.map(({ label }, index) => ({ value: index, label }))}
          value={candidateIndex}
          error={pin ? undefined : error}
          onChange={selectCandidate}
        />
      ) : null}
      {pin ? (
        <Field label={t('pinLabel')} hint={isConfirmed ? undefined : t('pinHint')} error={error}>
          <View style={styles.mapFrame}>
            <MapView
              region={createRegion(center)}
              pin={{ lat: pin.lat, lng: pin.lng }}
              onPinChange={movePin}
              accessibilityLabel={t('mapLabel')}
              style={styles.map}
            />
          </View>
        </Field>
      ) : null}
      {pin && !isConfirmed ? (
        <Button
          variant="outline"
          icon={MapPin}
          label={t('confirmPin')}
          onPress={() => onChange({ lat: pin.lat, lng: pin.lng })}
        />
      ) : null}
      {isConfirmed ? <Banner tone="success" message={t('pinConfirmed')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  mapFrame: { overflow: 'hidden', borderRadius: radii.card },
  map: { height: MAP_HEIGHT },
});
