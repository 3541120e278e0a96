export const CATEGORIES = [
  'furniture',
  'vintage',
  'tools',
  'kids',
  'clothing',
  'electronics',
  'books',
  'home',
  'sports',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
