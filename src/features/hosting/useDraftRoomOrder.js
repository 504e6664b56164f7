import { useLatestRoomOrder } from '../../api/roomSearch.js';

/** The newest room order of a draft in a rented room, or null. */
export function useDraftRoomOrder({ id, status, venueType }) {
  const enabled = status === 'draft' && venueType === 'room';
  const { data: order = null } = useLatestRoomOrder(id, { enabled });
  // A disabled query still returns what the editor has cached.
  return enabled ? order : null;
}
