import { boundsAround, growBounds, type Bounds } from '#domain/bounds';
import { districtOf } from '#domain/postal-code';
import { builtInCentre, type PostalCentre } from '../../../region/gazetteer';
import type { Region } from '../../../region/region.store';

/** Districts whose addresses come this close are neighbours. */
const NEIGHBOUR_GAP_M = 2000;

/** How far a district is taken to reach when only its centre is known. */
const USUAL_RADIUS_M = 4000;

const overlap = (a: Bounds, b: Bounds) =>
  a.west <= b.east &&
  b.west <= a.east &&
  a.south <= b.north &&
  b.south <= a.north;

const importedAreas = (regions: Region[], code: string) =>
  regions.flatMap(region => region.postalArea(code) ?? []);

/** An extract may hold only a corner of a district, so a built-in centre wins. */
export function centreOfPostalCode(
  regions: Region[],
  postalCode: string,
  country: string,
): PostalCentre | undefined {
  const district = districtOf(postalCode);
  const [block] =
    district === postalCode ? [] : importedAreas(regions, postalCode);
  return (
    block ??
    builtInCentre(postalCode, country) ??
    importedAreas(regions, district)[0]
  );
}

/** The district itself and its neighbours, in each region that has them. */
export function districtsAround(
  regions: Region[],
  district: string,
  country: string,
) {
  const centre = builtInCentre(district, country);
  const reaches = [
    ...importedAreas(regions, district),
    ...(centre ? [boundsAround(centre, USUAL_RADIUS_M)] : []),
  ].map(bounds => growBounds(bounds, NEIGHBOUR_GAP_M));

  return regions.flatMap(region =>
    region
      .districts()
      .filter(area => reaches.some(reach => overlap(reach, area)))
      .map(area => ({ region, area })),
  );
}
