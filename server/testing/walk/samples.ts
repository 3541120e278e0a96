import { movePoint, roundPoint } from '#domain/geo';
import { RADIUS_KM } from '#domain/limits';
import { photoIdOf } from '#domain/photo';
import { METRES_PER_KM } from '#domain/units';
import { makePhoto, uploadPhoto } from '../sales';
import { TEST_PASSWORD } from '../server';
import { HOUSES, PUBLIC_POINT } from './neighbourhood';

const REACH_M = RADIUS_KM.default * METRES_PER_KM;
const NO_ID = '00000000-0000-4000-8000-000000000000';

/** Centres of searches whose edge runs between the two houses. */
const edgesAlong = bearings =>
  bearings.flatMap(bearing =>
    [REACH_M - 80, REACH_M + 80].map(metres =>
      roundPoint(movePoint(PUBLIC_POINT, metres, bearing), 6),
    ),
  );

const cursorAt = key => Buffer.from(`${key} ${NO_ID}`).toString('base64url');

/** A right guess must get the same answer as a wrong one. */
const GUESSES = HOUSES.map(({ street }) => `Near ${street}`);
const STREETS = HOUSES.map(({ street }) => street);
const POSTAL_CODES = HOUSES.map(({ postalCode }) => postalCode);

const FIXED_SAMPLES = {
  lat: [PUBLIC_POINT, ...edgesAlong([0, 180])].map(({ lat }) => lat),
  lng: [PUBLIC_POINT, ...edgesAlong([90, 270])].map(({ lng }) => lng),
  radius: [RADIUS_KM.max],
  radiusKm: [RADIUS_KM.max],
  exactLat: [39.38],
  exactLng: [-76.7],
  homeLat: [39.38],
  homeLng: [-76.7],
  from: ['39.38,-76.7'],
  to: ['39.37,-76.69'],
  street: ['7 Dogwood Drive', ...STREETS],
  postalCode: POSTAL_CODES,
  q: ['oak', ...STREETS, ...POSTAL_CODES],
  title: GUESSES,
  pricingNotes: GUESSES,
  pickupNotes: GUESSES,
  note: GUESSES,
  body: GUESSES,
  displayName: GUESSES,
  start: ['2027-05-22T08:00'],
  end: ['2027-05-22T13:00'],
  revealAt: ['2027-05-22T07:00'],
  day: ['2027-05-15', '2027-05-16'],
  onlyNew: [true],
  priceCents: [500],
  minPrice: ['1'],
  maxPrice: ['100'],
  limit: [1, 3],
  cursor: [0, 50, 1e5, 2e12].map(cursorAt),
  email: ['newcomer@example.com'],
  password: [TEST_PASSWORD],
  currentPassword: [TEST_PASSWORD],
  idToken: ['not-a-google-token'],
  source: ['towns'],
  z: [0],
  x: [0],
  y: [0],
};

/** Values for the contract's fields, by name. The first of each is ordinary. */
export async function samplesFor(world, caller) {
  const ownPhotos = caller.token ? [await uploadPhoto(caller)] : [];
  const photos = [...ownPhotos, ...Object.values(world.photos)];
  return {
    ...FIXED_SAMPLES,
    uuid: [...new Set([world.ids.sale, ...Object.values(world.ids), NO_ID])],
    hex: photos.map(photoIdOf),
    photos,
    photoUrl: photos,
    avatarUrl: photos,
    token: [caller.token ?? 'no-session'],
    file: [await makePhoto()],
  };
}
