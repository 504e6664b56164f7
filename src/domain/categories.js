export const CATEGORY_IDS = [
  'yoga',
  'pilates',
  'cooking',
  'dance',
  'ceramics',
  'photography',
  'workshops',
];
