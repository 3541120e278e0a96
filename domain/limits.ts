import { DAY_MS, HOUR_MS, MEGABYTE } from './units';

/** Lengths count characters as a person sees them. */
export const TEXT_LENGTH = {
  displayName: { min: 2, max: 40 },
  password: { min: 8, max: 128 },
  title: { min: 3, max: 80 },
  pricingNotes: { min: 0, max: 500 },
  pickupNotes: { min: 0, max: 300 },
  street: { min: 1, max: 120 },
  postalCode: { min: 1, max: 16 },
  message: { min: 0, max: 2000 },
  reportNote: { min: 0, max: 500 },
  search: { min: 0, max: 80 },
} as const;

/** Room for the longest emoji, but not for endless combining marks. */
export const MAX_CODE_UNITS_PER_CHARACTER = 16;

export const PHOTOS = {
  maxPerSale: 10,
  maxPerItem: 8,
  longEdgePx: 1600,
  maxBytes: 8 * MEGABYTE,
  maxPixels: 210_000_000,
  unusedLifetimeMs: 7 * DAY_MS,
} as const;

export const SALE_DATES = {
  maxBlocks: 4,
  maxBlockDays: 14,
  maxDaysAhead: 60,
} as const;

export const BLUR_METRES = {
  /** How far a sale's public point is from its exact one. */
  offset: { min: 150, max: 400 },
  /** Narrower than `offset`, so that a nudged pin keeps its point. */
  roll: { min: 180, max: 370 },
  /** Location fixes wander, so an item reuses a point from further away. */
  itemReuse: 1000,
  circleRadius: 400,
} as const;

export const RADIUS_KM = { min: 1, max: 50, default: 10 } as const;
export const PAGE_SIZE = { default: 50, max: 100 } as const;
export const MAX_SALE_PINS = 10_000;
export const MAX_PRICE_CENTS = 10_000_000;
export const NEW_SALE_WINDOW_MS = 48 * HOUR_MS;
export const OUTBOX_LIFETIME_MS = 24 * HOUR_MS;
export const NEW_POST_NOTICE_WINDOW_MS = HOUR_MS;
export const REPORTS_TO_AUTO_HIDE = 3;
export const SESSION_LIFETIME_MS = 180 * DAY_MS;
export const MAX_SALES_OPENED_AT_ONCE = 1000;
export const MAX_BODY_BYTES = 128 * 1024;
