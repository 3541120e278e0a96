const light = {
  page: '#FFFFFF',
  card: '#F5F5F5',
  /** What floats over a map, where a shadow alone is lost in the dark. */
  raised: '#FFFFFF',
  /** Behind a photo that has not loaded, and a disabled button's fill. */
  placeholder: '#E5E5EA',
  text: '#2A2A2A',
  soft: '#666666',
  muted: '#707076',
  action: '#1A1A1A',
  onAction: '#FFFFFF',
  brand: '#E4760F',
  onBrand: '#1A1A1A',
  fresh: '#FF9500',
  brandText: '#A9580B',
  brandIcon: '#D66F0E',
  brandWash: '#FCEEE1',
  error: '#D72C1A',
  errorWash: '#FEF6F5',
  open: '#0B805A',
  fieldEdge: '#8E8E8E',
  rule: '#EEEEEE',
  uploadEdge: '#F5C9A0',
  uploadFill: '#FEFAF6',
  /** Dims whatever lies behind a dialog, or behind a control on a photo. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  /** Behind a photo shown full screen. */
  blackout: '#000000',
  blurArea: 'rgba(228, 118, 15, 0.14)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#2A2A2A',
  card: '#222222',
  raised: '#3F3F42',
  placeholder: '#3A3A3C',
  text: '#D5D5D5',
  soft: '#B0B0B0',
  muted: '#909094',
  action: '#FFFFFF',
  onAction: '#1A1A1A',
  brandText: '#FF9500',
  brandIcon: '#FF9500',
  brandWash: '#413427',
  error: '#D37485',
  errorWash: '#2F1F22',
  open: '#10B981',
  fieldEdge: '#737373',
  rule: '#333333',
  uploadEdge: '#7A5526',
  uploadFill: '#312C27',
};

export const PALETTES = { light, dark };
