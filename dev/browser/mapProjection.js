/** An equirectangular projection that fits `region` into a viewport of `width` x `height` pixels. */
export function createProjection(region, { width, height }) {
  const aspectRatio = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerLat = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * aspectRatio),
  );
  const pixelsPerLng = pixelsPerLat * aspectRatio;

  function toPoint({ lat, lng }) {
    return {
      x: width / 2 + (lng - region.longitude) * pixelsPerLng,
      y: height / 2 - (lat - region.latitude) * pixelsPerLat,
    };
  }

  function toPosition({ x, y }) {
    return {
      lat: region.latitude - (y - height / 2) / pixelsPerLat,
      lng: region.longitude + (x - width / 2) / pixelsPerLng,
    };
  }

  /** The visible region after a drag by `dx`, `dy` pixels and a zoom by the factor `scale`. */
  function getMovedRegion({ dx = 0, dy = 0, scale = 1 }) {
    const center = toPosition({ x: width / 2 - dx, y: height / 2 - dy });
    return {
      latitude: Math.max(-80, Math.min(80, center.lat)),
      longitude: center.lng,
      latitudeDelta: Math.min(90, height / pixelsPerLat / scale),
      longitudeDelta: Math.min(180, width / pixelsPerLng / scale),
    };
  }

  return { pixelsPerLat, toPoint, toPosition, getMovedRegion };
}
