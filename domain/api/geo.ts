import * as z from 'zod';
import { latitudeSchema, longitudeSchema, pointSchema } from '../fields';
import { TEXT_LENGTH } from '../limits';
import { lineSchema } from '../text';
import type { Api } from './endpoint';
import { queryNumber } from './parameters';

export const MAX_DRIVE_TARGETS = 50;

/** From the most exact to the least. */
export const PRECISIONS = [
  'house',
  'interpolated',
  'street',
  'postal',
] as const;
export type Precision = (typeof PRECISIONS)[number];

const placeSchema = pointSchema.extend({
  precision: z.enum(PRECISIONS),
  postalCode: z.string().describe("The house's own, if a neighbour was typed"),
  town: z.string(),
  timeZone: z.string(),
});

const driveSchema = z.object({ distanceM: z.number(), durationS: z.number() });
const schemeSchema = z.enum(['light', 'dark']);

export type Place = z.infer<typeof placeSchema>;
export type Drive = z.infer<typeof driveSchema>;
export type MapScheme = z.infer<typeof schemeSchema>;

const typedAddress = z.object({
  postalCode: lineSchema(TEXT_LENGTH.postalCode),
  street: lineSchema({ ...TEXT_LENGTH.street, min: 0 }).default(''),
});

export type TypedAddress = z.output<typeof typedAddress>;

const DEGREES = String.raw`\s*[-+]?\d{0,3}\.?\d+(?:e-\d+)?\s*`;
const LAT_LNG_HINT = 'Expected a latitude and a longitude, such as 39.4,-76.7.';

const queryPoint = z
  .string(LAT_LNG_HINT)
  .max(80)
  .regex(new RegExp(`^${DEGREES},${DEGREES}$`), LAT_LNG_HINT)
  .transform(text => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .refine(point => pointSchema.safeParse(point).success, LAT_LNG_HINT)
  .describe('lat,lng');

const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});

const tileIndex = queryNumber(z.number().int().min(0));

export const geoApi = {
  geocode: {
    method: 'post',
    path: '/geocode',
    summary: 'Find an address, or the centre of a postal code',
    access: 'anyone',
    body: typedAddress,
    response: placeSchema,
  },
  suggestStreets: {
    method: 'post',
    path: '/geocode/streets',
    summary: 'Complete a half-typed street line within a postal code',
    access: 'anyone',
    body: typedAddress,
    response: z.object({ results: z.array(z.string()) }),
  },
  getRoute: {
    method: 'get',
    path: '/route',
    summary: 'Measure the drive between two points',
    access: 'anyone',
    query: z.object({ from: queryPoint, to: queryPoint }),
    response: driveSchema,
  },
  getDriveTimes: {
    method: 'post',
    path: '/drive-times',
    summary: 'Measure the drives from one point to many',
    access: 'anyone',
    body: z.object({
      from: pointSchema,
      to: z.array(pointSchema).max(MAX_DRIVE_TARGETS),
    }),
    response: z.object({
      results: z
        .array(driveSchema.nullable())
        .describe('In the order of `to`; null where there is no route'),
    }),
  },
  getMapCoverage: {
    method: 'get',
    path: '/map-coverage',
    summary: "List the areas where the browser's map shows streets",
    access: 'anyone',
    response: z.object({ areas: z.array(boundsSchema) }),
  },
  getMapStyle: {
    method: 'get',
    path: '/map-style/:scheme',
    summary: "Read the MapLibre style of the browser's map",
    access: 'anyone',
    params: z.object({ scheme: schemeSchema }),
    produces: 'application/json',
  },
  getMapTile: {
    method: 'get',
    path: '/tiles/:source/:z/:x/:y',
    summary: 'Read a vector tile of a source that the style names',
    access: 'anyone',
    params: z.object({
      source: z.string().max(100),
      z: queryNumber(z.number().int().min(0).max(22)),
      x: tileIndex,
      y: tileIndex,
    }),
    produces: 'application/vnd.mapbox-vector-tile',
  },
} as const satisfies Api;
