export const SPACE = {
  /** Side gutter of lists. */
  list: 16,
  /** Side gutter of forms and details. */
  page: 20,
  section: 24,
  field: 16,
} as const;

export const RADIUS = { thumb: 8, card: 12, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;

/** The centred column that screens keep to in a wide window. */
export const COLUMN_WIDTH = 640;
export const WIDE_WINDOW = 900;

/** Only for what floats over a map or a page. */
export const FLOATING_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.22)';

/** Bars and badges have no room to grow as far as body text does. */
export const COMPACT_FONT_SCALE = 1.3;
