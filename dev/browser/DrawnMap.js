import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../src/theme/index.js';
import { MapBackdrop } from './MapBackdrop.js';
import { createProjection } from './mapProjection.js';

const MAX_TAP_DISTANCE = 4;
const SURFACE_STYLE = { position: 'absolute', inset: 0, touchAction: 'none', cursor: 'grab' };

/** The props of `MapView` without map tiles: drag to pan, scroll or double-click to zoom. */
export function DrawnMap({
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
  const [size, setSize] = useState(null);
  const [movedView, setMovedView] = useState(null);
  const dragRef = useRef(null);

  // A gesture overrides `region` until the caller passes different values.
  const regionKey = JSON.stringify(region);
  const visibleRegion = movedView?.regionKey === regionKey ? movedView.region : region;
  const projection = size?.width > 0 && size.height > 0 && createProjection(visibleRegion, size);

  // As on a phone, the first layout reports the region that the viewport really shows.
  const hasLayout = Boolean(projection);
  const reportInitialRegion = useEffectEvent(() => onRegionChange?.(projection.getMovedRegion({})));
  useEffect(() => {
    if (hasLayout) reportInitialRegion();
  }, [hasLayout]);

  function zoomBy(scale) {
    if (!isInteractive) return;
    const zoomedRegion = projection.getMovedRegion({ scale });
    setMovedView({ regionKey, region: zoomedRegion });
    onRegionChange?.(zoomedRegion);
  }

  function handlePointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { x: event.clientX, y: event.clientY, projection, region: null };
  }

  function handlePointerMove(event) {
    const drag = dragRef.current;
    if (!drag || !isInteractive) return;
    const offset = { dx: event.clientX - drag.x, dy: event.clientY - drag.y };
    if (Math.hypot(offset.dx, offset.dy) <= MAX_TAP_DISTANCE) return;
    drag.region = drag.projection.getMovedRegion(offset);
    setMovedView({ regionKey, region: drag.region });
  }

  function handlePointerUp({ nativeEvent }) {
    const draggedRegion = dragRef.current?.region;
    dragRef.current = null;
    if (draggedRegion) {
      onRegionChange?.(draggedRegion);
      return;
    }
    onPinChange?.(projection.toPosition({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }));
    onPress?.();
  }

  function getPointStyle(position) {
    const { x, y } = projection.toPoint(position);
    return { left: x, top: y };
  }

  return (
    <View
      testID="map"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {projection && (
        <>
          <MapBackdrop projection={projection} />
          <div
            style={SURFACE_STYLE}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handlePointerUp}
            onWheel={(event) => zoomBy(event.deltaY < 0 ? 1.2 : 1 / 1.2)}
            onDoubleClick={() => zoomBy(2)}
          />
          {markers.map((marker) => (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={marker.accessibilityLabel}
              onPress={marker.onPress}
              style={[styles.marker, getPointStyle(marker)]}
            >
              {marker.content}
            </Pressable>
          ))}
          {pin && (
            <View style={[styles.pin, getPointStyle(pin)]}>
              <MapPin size={40} fill={colors.primary} color={colors.onPrimary} strokeWidth={1.5} />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.surface },
  marker: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
  pin: { position: 'absolute', pointerEvents: 'none', transform: 'translate(-50%, -92%)' },
});
