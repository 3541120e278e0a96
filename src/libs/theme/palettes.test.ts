import { PALETTES } from './palettes';

/** WCAG's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const EVERYDAY = ['text', 'soft', 'muted', 'brandText', 'error', 'open'];

const TONES_ON_GROUND = {
  page: EVERYDAY,
  card: EVERYDAY,
  raised: ['text'],
  action: ['onAction'],
  brand: ['onBrand'],
  fresh: ['onBrand'],
  brandWash: ['text', 'soft', 'brandText'],
  errorWash: ['text', 'error', 'brandText'],
  placeholder: ['soft'],
  uploadFill: ['text', 'soft'],
};

test.each(Object.entries(PALETTES))(
  '%s text keeps a contrast of 4.5',
  (_, palette) => {
    const faint = Object.entries(TONES_ON_GROUND).flatMap(([ground, tones]) =>
      tones
        .filter(tone => contrast(palette[tone], palette[ground]) < 4.5)
        .map(tone => `${tone} on ${ground}`),
    );
    expect(faint).toEqual([]);
  },
);
