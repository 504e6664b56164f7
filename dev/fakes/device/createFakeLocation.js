import { createFakePermission } from './createFakePermission.js';

const BERLIN_POSITION = { lat: 52.52, lng: 13.405 };

export function createFakeLocation(permissionStatus = 'granted') {
  const permission = createFakePermission(permissionStatus);
  let position = BERLIN_POSITION;
  return {
    ...permission,
    getPosition: async () => ((await permission.getPermission()) === 'granted' ? position : null),
    setPosition(newPosition) {
      position = newPosition;
    },
  };
}
