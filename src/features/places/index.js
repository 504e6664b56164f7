export { PlaceField } from './PlaceField.js';
export { PlaceSuggestions } from './PlaceSuggestions.js';
export { usePlaceSuggestions } from './usePlaceSuggestions.js';
