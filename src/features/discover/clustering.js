import Supercluster from 'supercluster';

import { getCircleBounds } from '../../domain/geography.js';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
const MAX_ZOOM = 17;

export function createRegion(center, radiusKm) {
  const { south, north, west, east } = getCircleBounds(center, radiusKm);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function getZoom(region, mapWidth) {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * region.longitudeDelta));
}

export function createClusterIndex(listings) {
  const points = listings.map((listing) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [listing.lng, listing.lat] },
    properties: { listing },
  }));
  const options = { extent: TILE_SIZE, radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM };
  return new Supercluster(options).load(points);
}

/**
 * Returns `[{ id, lat, lng, listings, expandedRegion }]`. `expandedRegion` splits the cluster; it is
 * null for a single listing and for listings at one venue, which no zoom separates.
 */
export function listClusters(index, { region, mapWidth }) {
  const zoom = getZoom(region, mapWidth);
  const features = index.getClusters([-180, -85, 180, 85], Math.min(Math.round(zoom), MAX_ZOOM));

  return features.map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    if (!properties.cluster) {
      const { listing } = properties;
      return { id: listing.id, lat, lng, listings: [listing], expandedRegion: null };
    }
    const listings = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.listing)
      .sort((a, b) => a.start - b.start);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    const scale = 2 ** (zoom - expansionZoom);
    const expandedRegion = {
      latitude: lat,
      longitude: lng,
      latitudeDelta: region.latitudeDelta * scale,
      longitudeDelta: region.longitudeDelta * scale,
    };
    return {
      id: `${listings[0].id}+${listings.length}`,
      lat,
      lng,
      listings,
      expandedRegion: expansionZoom > MAX_ZOOM ? null : expandedRegion,
    };
  });
}
