/** Redraws assets/markers and its index: `npx tsx scripts/draw-markers.ts`. */
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { CATEGORIES, type Category } from '#domain/categories';
import {
  clusterFace,
  COUNT_STEPS,
  MOVABLE_FACE,
  newCountFace,
  saleFace,
  VIEWER_FACE,
} from '../src/components/map/marker-faces';
import { PALETTES } from '../src/libs/theme/palettes';
import type { MarkerFace } from '../src/types/map.types';

const FOLDER = 'assets/markers';
const INDEX = 'src/components/map/marker-images.ts';
const SCALE = 3;
const VIEWER_BLUE = '#1A73E8';
const { action: ink, page: white, fresh, muted } = PALETTES.light;

const CATEGORY_ICONS: Record<Category, string> = {
  furniture: 'chair',
  vintage: 'radio',
  tools: 'handyman',
  kids: 'toys',
  clothing: 'checkroom',
  electronics: 'devices',
  books: 'menu_book',
  home: 'home',
  sports: 'sports_basketball',
  other: 'sell',
};

type Drawing = [face: MarkerFace, svg: string];

function icon(name: string, y: number, colour: string) {
  const file = import.meta.resolve(
    `@material-design-icons/svg/filled/${name}.svg`,
  );
  return `<g transform="translate(-9 ${y - 9}) scale(0.75)" fill="${colour}">${readFileSync(new URL(file), 'utf8')}</g>`;
}

function words(text: string, y: number, size: number, colour: string) {
  return `<text y="${y + size * 0.36}" font-family="Roboto, sans-serif" font-weight="700" font-size="${size}" text-anchor="middle" fill="${colour}">${text}</text>`;
}

const raised = (fill: string) =>
  `fill="${fill}" stroke="${white}" stroke-width="2" filter="url(#shadow)"`;

function pin(iconName: string, fill: string, colour: string) {
  const outline = 'M0-1-11.6-14A16 16 0 1 1 11.6-14Z';
  return `<path d="${outline}" stroke-linejoin="round" ${raised(fill)}/>${icon(iconName, -25, colour)}`;
}

function disc(iconName: string, fill: string, colour: string) {
  return `<circle r="16" ${raised(fill)}/>${icon(iconName, 0, colour)}`;
}

function tag(text: string, y: number) {
  const width = 20 + text.length * 5.4;
  return `<rect x="${-width / 2}" y="${y - 8}" width="${width}" height="16" rx="8" fill="${fresh}" stroke="${white}"/>${words(text, y, 10, ink)}`;
}

function categoryDrawings(category: Category): Drawing[] {
  const name = CATEGORY_ICONS[category];
  const exact = { category, addressBlurred: false };
  const blurred = { category, addressBlurred: true };
  return [
    [saleFace(exact), pin(name, ink, white)],
    [saleFace(blurred), disc(name, white, ink)],
    [
      saleFace({ ...exact, isNew: true }),
      pin(name, fresh, ink) + tag('NEW', -50),
    ],
    [
      saleFace({ ...blurred, isNew: true }),
      disc(name, fresh, ink) + tag('NEW', -25),
    ],
  ];
}

function countDrawings(count: number): Drawing[] {
  const text = count < 10 ? `${count}` : `${count}+`;
  return [
    [
      clusterFace(count),
      `<circle r="19" ${raised(ink)}/>${words(text, 0, 17 - text.length, white)}`,
    ],
    [newCountFace(count), tag(`${text} NEW`, -24)],
  ];
}

const visited = { category: 'other', visited: true } as const;

const drawings: Drawing[] = [
  ...CATEGORIES.flatMap(categoryDrawings),
  ...COUNT_STEPS.flatMap(countDrawings),
  [saleFace({ ...visited, addressBlurred: false }), pin('check', muted, white)],
  [saleFace({ ...visited, addressBlurred: true }), disc('check', muted, white)],
  [MOVABLE_FACE, pin('open_with', ink, white)],
  [
    VIEWER_FACE,
    `<circle r="16" fill="${VIEWER_BLUE}" opacity="0.18"/><circle r="6.5" ${raised(VIEWER_BLUE)}/>`,
  ],
];

/** The origin of a drawing is the point where it meets the map. */
async function save([{ image, width, height, anchorY }, body]: Drawing) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SCALE}" height="${height * SCALE}" viewBox="${-width / 2} ${-anchorY} ${width} ${height}">
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="0" dy="0.5" stdDeviation="1.2" flood-opacity="0.4"/></filter>
    ${body}
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(`${FOLDER}/${image}@${SCALE}x.png`);
}

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
await Promise.all(drawings.map(save));

const entries = drawings.map(
  ([{ image }]) => `'${image}': require('../../../${FOLDER}/${image}.png'),`,
);
const index = `// Written by scripts/draw-markers.ts, as Metro needs every image named.
export const MARKER_IMAGES: Record<string, number> = {${entries.sort().join('\n')}};`;
writeFileSync(
  INDEX,
  await format(index, { ...(await resolveConfig(INDEX)), filepath: INDEX }),
);
