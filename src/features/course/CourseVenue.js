import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, Section } from '../../components/index.js';
import { useServices } from '../../services/ServicesProvider.js';
import { radii, spacing } from '../../theme/index.js';
import { useOpenDirections } from './useOpenDirections.js';

const MAP_SPAN_DEGREES = 0.008;

export function CourseVenue({ course: { venueName, address, lat, lng } }) {
  const { t } = useTranslation('course');
  const { MapView } = useServices();
  const openDirections = useOpenDirections();
  // A draft has no address before its room is booked, and no coordinates before it is saved.
  if (!address) return null;
  const hasCoordinates = Number.isFinite(lat);
  const label = venueName || address;

  const directionsButton = (
    <Button
      compact
      variant="outline"
      label={t('venue.directions')}
      onPress={() => openDirections({ lat, lng, label })}
    />
  );

  return (
    <Section title={t('venue.title')} gap={spacing.xs}>
      {hasCoordinates ? (
        <View style={styles.mapFrame}>
          <MapView
            region={{
              latitude: lat,
              longitude: lng,
              latitudeDelta: MAP_SPAN_DEGREES,
              longitudeDelta: MAP_SPAN_DEGREES,
            }}
            pin={{ lat, lng }}
            isInteractive={false}
            accessibilityLabel={t('venue.map', { label })}
            style={styles.map}
          />
        </View>
      ) : null}
      <ListRow
        icon={hasCoordinates ? undefined : MapPin}
        title={label}
        subtitle={venueName ? address : null}
        trailing={hasCoordinates ? directionsButton : null}
        divider={false}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  mapFrame: { overflow: 'hidden', marginTop: spacing.xs, borderRadius: radii.card },
  map: { height: 150 },
});
