import { createClusterIndex, createRegion, listClusters } from '../clustering.js';

const VIEWPORT = { region: createRegion({ lat: 52.5, lng: 13.4 }, 10), mapWidth: 390 };

function createIndex(longitudes) {
  return createClusterIndex(
    longitudes.map((lng, index) => ({ id: `s${index}`, lat: 52.5, lng, start: new Date(index) })),
  );
}

test('groups nearby listings and keeps a distant one apart', () => {
  const clusters = listClusters(createIndex([13.4, 13.405, 13.5]), VIEWPORT);
  expect(clusters.map((cluster) => cluster.listings.length).sort()).toEqual([1, 2]);
});

test('expandedRegion splits its cluster', () => {
  const index = createIndex([13.4, 13.405]);
  const [{ expandedRegion }] = listClusters(index, VIEWPORT);
  expect(listClusters(index, { ...VIEWPORT, region: expandedRegion })).toHaveLength(2);
});

test('listings at one venue have no expandedRegion', () => {
  expect(listClusters(createIndex([13.4, 13.4]), VIEWPORT)).toMatchObject([
    { expandedRegion: null, listings: [{ id: 's0' }, { id: 's1' }] },
  ]);
});
