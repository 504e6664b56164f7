import { collection, query, where } from 'firebase/firestore';

import {
  getPriceRange,
  getTimeRange,
  isWithinRadius,
  matchesText,
} from '../domain/courseSearch.js';
import { createBounds, getCircleBounds } from '../domain/geography.js';
import { createKeywordPlan, refineKeywordPlan } from '../domain/keywordPlan.js';
import { selectKeywords } from '../domain/keywords.js';
import { CELL_HEIGHT_DEGREES, CELL_WIDTH_DEGREES, listGeoCellIds } from '../domain/listings.js';
import { fetchMergedPage } from './fetchMergedPage.js';

const BATCH_SIZE = 30;
// Leaves some of READS_PER_PAGE to the second query of two batches.
const MERGED_BATCH_SIZE = 25;
const CARDS_PER_PAGE = 20;
const READS_PER_PAGE = 60;
const MAP_LISTING_LIMIT = 200;
// Firestore allows 100 filters and orders, and counts the 12 filters once for each cell. Only a circle
// beyond 77° of latitude has more cells.
const MAX_CELL_COUNT = 7;

const ORDER = ['start', 'lat', 'lng', 'previousSessionStart', 'priceCents'].map((field) => [
  field,
  'asc',
]);

/** Every range is always present, so that all searches share four indexes. */
function createListingQuery(db, { search, bounds, timeRange }, keyword) {
  const { minCents, maxCents } = getPriceRange(search);
  return query(
    collection(db, 'sessionListings'),
    where('geoCellId', 'in', listGeoCellIds(bounds).slice(0, MAX_CELL_COUNT)),
    ...(search.categoryId ? [where('categoryId', '==', search.categoryId)] : []),
    ...(keyword ? [where('keywords', 'array-contains', keyword)] : []),
    where('start', '>=', timeRange.start),
    where('start', '<', timeRange.end),
    where('previousSessionStart', '<', timeRange.start),
    where('lat', '>=', bounds.south),
    where('lat', '<=', bounds.north),
    where('lng', '>=', bounds.west),
    where('lng', '<=', bounds.east),
    where('priceCents', '>=', minCents),
    where('priceCents', '<=', maxCents),
  );
}

/** One query a keyword, because `array-contains-any` would exceed Firestore's 100 filters a query. */
function fetchListings(db, { keywords, pageSize, cursor, ...filters }) {
  const sources =
    keywords.length > 0
      ? keywords.map((keyword) => createListingQuery(db, filters, keyword))
      : [createListingQuery(db, filters)];
  return fetchMergedPage({ sources, order: ORDER, pageSize, cursor });
}

function isPageFull({ itemCount, readCount }) {
  return itemCount >= CARDS_PER_PAGE || (itemCount > 0 && readCount >= READS_PER_PAGE);
}

/**
 * Returns `{ items, nextCursor, readCount }`: each matching course's first session in the range, in
 * order of start. Only the last page can be empty. The cursor carries the first page's time range,
 * because a later start would select another session of a course that was already listed.
 */
export async function fetchListingPage(db, { search, cursor = null, now = new Date() }) {
  const timeRange = cursor?.timeRange ?? getTimeRange(search, now);
  const bounds = getCircleBounds(search.center, search.radiusKm);
  const items = [];
  let plan = createKeywordPlan(search.text, cursor?.rareWords);
  let position = cursor?.position ?? null;
  let readCount = 0;

  do {
    const batch = await fetchListings(db, {
      search,
      bounds,
      timeRange,
      keywords: plan.keywords,
      pageSize: plan.keywords.length > 1 ? MERGED_BATCH_SIZE : BATCH_SIZE,
      cursor: position,
    });
    items.push(
      ...batch.items.filter(
        (listing) => isWithinRadius(listing, search) && matchesText(listing, search.text),
      ),
    );
    readCount += batch.readCount;
    position = batch.nextCursor;
    plan = refineKeywordPlan(plan, { text: search.text, listings: batch.items });
  } while (position && !isPageFull({ itemCount: items.length, readCount }));

  const nextCursor = position && { position, timeRange, rareWords: plan.rareWords };
  return { items, nextCursor, readCount };
}

/**
 * Returns `{ items, hasMore }` for a map `region`, which replaces the search's radius. Of a region
 * larger than a cell only the middle is read.
 */
export async function fetchMapListings(db, { search, region, now = new Date() }) {
  const latSpan = Math.min(region.latitudeDelta, CELL_HEIGHT_DEGREES);
  const lngSpan = Math.min(region.longitudeDelta, CELL_WIDTH_DEGREES);
  const bounds = createBounds(
    { lat: region.latitude, lng: region.longitude },
    { latSpan, lngSpan },
  );
  const { items, nextCursor } = await fetchListings(db, {
    search,
    bounds,
    timeRange: getTimeRange(search, now),
    keywords: selectKeywords(search.text),
    pageSize: MAP_LISTING_LIMIT,
  });
  const isClipped = latSpan < region.latitudeDelta || lngSpan < region.longitudeDelta;
  return {
    items: items.filter((listing) => matchesText(listing, search.text)),
    hasMore: isClipped || nextCursor !== null,
  };
}
