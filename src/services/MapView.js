import { useEffect, useRef } from 'react';
import NativeMapView, { Marker } from 'react-native-maps';

const ANIMATION_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function isSameRegion(first, second) {
  return ['latitude', 'longitude', 'latitudeDelta', 'longitudeDelta'].every(
    (key) => first[key] === second[key],
  );
}

export function MapView({
  region,
  onRegionChange,
  markers = [],
  pin,
  onPinChange,
  onPress,
  isInteractive = true,
  accessibilityLabel,
  style,
}) {
  const mapRef = useRef(null);
  const requestedRegionRef = useRef(region);
  const visibleRegionRef = useRef(region);

  // The native `region` prop would interrupt gestures, so the map moves only to a new request.
  useEffect(() => {
    const isNewRequest = !isSameRegion(region, requestedRegionRef.current);
    requestedRegionRef.current = region;
    if (isNewRequest && !isSameRegion(region, visibleRegionRef.current)) {
      mapRef.current?.animateToRegion(region, ANIMATION_DURATION_MS);
    }
  }, [region]);

  function handleRegionChange(visibleRegion) {
    visibleRegionRef.current = visibleRegion;
    onRegionChange?.(visibleRegion);
  }

  function movePin({ nativeEvent: { coordinate } }) {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function handlePress(event) {
    if (event.nativeEvent.action === 'marker-press') return;
    movePin(event);
    onPress?.();
  }

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={style}
      initialRegion={region}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      userInterfaceStyle="light"
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toCoordinate(marker)}
          anchor={CENTER_ANCHOR}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
          stopPropagation
        >
          {marker.content}
        </Marker>
      ))}
      {pin && (
        <Marker
          coordinate={toCoordinate(pin)}
          draggable={Boolean(onPinChange)}
          onDragEnd={movePin}
        />
      )}
    </NativeMapView>
  );
}
