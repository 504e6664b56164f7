const MAX_BADGE_COUNT = 9;

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
