export function formatVenue({ venueName, address }) {
  return [venueName, address].filter(Boolean).join(', ');
}
