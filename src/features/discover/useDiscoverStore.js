import { createUserStoreHook } from '../../api/index.js';
import { DEFAULT_RADIUS_KM } from '../../domain/courseSearch.js';

/** `city` is null while Discover follows the device's location. */
export const useDiscoverStore = createUserStoreHook('discover', (set) => ({
  city: null,
  radiusKm: DEFAULT_RADIUS_KM,
  lastDevicePlace: null,
  lastListings: [],
  setCity: (city) => set({ city }),
  setRadiusKm: (radiusKm) => set({ radiusKm }),
  setLastDevicePlace: (lastDevicePlace) => set({ lastDevicePlace }),
  setLastListings: (lastListings) => set({ lastListings }),
}));
