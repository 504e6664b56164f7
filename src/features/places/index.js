export { PlaceField } from './PlaceField.js';
export { PlaceSuggestions } from './PlaceSuggestions.js';
export { usePlaceSuggestions } from './usePlaceSuggestions.js';
export { useVenueCheck } from './useVenueLookup.js';
export { EMPTY_VENUE, nestVenueError } from './venue.js';
export { VenueFields } from './VenueFields.js';
