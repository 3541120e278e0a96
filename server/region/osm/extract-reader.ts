import { centreOf, contains, type Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import type { Database } from 'better-sqlite3';
import { once } from 'es-toolkit';
import type { AddressBuilder } from '../addresses/address-builder';
import { OsmAddresses } from '../addresses/osm-addresses';
import { MAX_NODES, tooLarge } from '../limits';
import { isDrivable, RoadExtract } from '../roads/road-extract';
import {
  assemblePolygons,
  centroidOf,
  encloses,
  type Polygon,
} from '../shapes';
import {
  areaFeature,
  label,
  lineFeature,
  placeFeature,
  REGION_ZOOM,
} from '../tiles/map-features';
import { TileBuilder } from '../tiles/tile-builder';
import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmWay,
  Tags,
} from './elements';
import { GeometryIndex } from './geometry-index';

/** Fewer squares of addresses than this are a misspelling or a sliver. */
const SQUARES_FOR_A_TOWN_LABEL = 8;

/** An area is named once it is about as wide as its name. */
const ZOOMS_FROM_SHAPE_TO_NAME = 4;

/** Sorts the elements of an extract into addresses, roads and map features. */
export class ExtractReader {
  private readonly geometry = new GeometryIndex();
  readonly roads = new RoadExtract(this.geometry);
  readonly tiles: TileBuilder;
  isFictional = false;
  private readonly osmAddresses: OsmAddresses;
  private readonly placeNames = new Set<string>();

  constructor(
    private readonly addresses: AddressBuilder,
    scratch: Database,
    private readonly area: Bounds,
    country: string,
  ) {
    this.tiles = new TileBuilder(scratch);
    this.osmAddresses = new OsmAddresses(addresses, scratch, country);
  }

  visit = (element: OsmElement): void => {
    if (element.type === 'node') {
      this.visitNode(element);
    } else if (element.type === 'way') {
      this.visitWay(element);
    } else {
      this.visitRelation(element);
    }
  };

  /** Some extracts have no place nodes, but their addresses name the towns. */
  labelRemainingTowns(): void {
    for (const { name, middle, squares } of this.addresses.postalMap.towns()) {
      if (squares >= SQUARES_FOR_A_TOWN_LABEL && !this.placeNames.has(name)) {
        this.tiles.add(placeFeature({ place: 'town', name }, middle));
      }
    }
  }

  private visitNode(node: OsmNode): void {
    const point = { lat: node.lat, lng: node.lon };
    if (!contains(this.area, point)) {
      return;
    }
    if (this.geometry.nodeCount === MAX_NODES) {
      throw tooLarge(
        `The area holds more than ${MAX_NODES / 1e6} million points`,
      );
    }
    this.geometry.addNode(node);
    if (node.tags) {
      this.roads.addNode(node);
      this.addAddress(node, [point]);
      this.addPlace(node.tags, point);
    }
  }

  private visitWay(way: OsmWay): void {
    const { id, refs, tags } = way;
    const { idAt, pointAt } = this.geometry;
    const runs = this.geometry.addWay(id, refs).filter(run => run.length > 1);
    if (!tags || runs.length === 0) {
      return;
    }
    const lines = runs.map(run => run.map(pointAt));
    this.roads.addWay(way, runs);
    this.tiles.add(lineFeature(tags, lines));
    this.addAddress(way, lines.flat());
    if (refs[0] === refs.at(-1)) {
      this.addArea(tags, () => [[lines.flat()]]);
    }
    if (isDrivable(tags) || tags.highway === 'pedestrian') {
      lines.forEach(line => this.osmAddresses.addRoad(tags, line));
    }
    if (tags['addr:interpolation']) {
      runs.forEach(run =>
        this.osmAddresses.addInterpolation(
          tags,
          run.map(idAt),
          run.map(pointAt),
        ),
      );
    }
  }

  private visitRelation(relation: OsmRelation): void {
    const { members, tags = {} } = relation;
    if (tags.type === 'restriction') {
      this.roads.addTurnRestriction(relation);
    } else if (tags.type === 'associatedStreet') {
      this.osmAddresses.addAssociatedStreet(relation);
    } else if (tags.type === 'multipolygon') {
      const ways = (areHoles: boolean) =>
        members
          .filter(
            ({ type, role }) =>
              type === 'way' && (role === 'inner') === areHoles,
          )
          .map(({ ref }) => this.geometry.pointsOfWay(ref));
      const shape = once(() => assemblePolygons(ways(false), ways(true)));
      this.addArea(tags, shape);
      if (tags['addr:housenumber']) {
        this.addAddress(relation, shape()[0]?.[0] ?? []);
      }
    }
  }

  private addAddress(element: OsmElement, outline: Point[]): void {
    const number = element.tags?.['addr:housenumber'];
    if (number && outline.length > 0) {
      const point = centroidOf(outline);
      this.osmAddresses.addNumbered(element, point);
      this.tiles.add(
        label({ kind: 'house', name: number, minZoom: REGION_ZOOM.max }, point),
      );
    }
  }

  private addPlace(tags: Tags, point: Point): void {
    const place = placeFeature(tags, point);
    this.tiles.add(place);
    if (place?.name) {
      this.placeNames.add(place.name);
      this.isFictional ||= tags['yard_sale:fictional'] === 'yes';
      if (place.kind !== 'neighbourhood') {
        this.addresses.postalMap.note(point, null, place.name);
      }
    }
  }

  private addArea(tags: Tags, shape: () => Polygon[]): void {
    const area = areaFeature(tags, shape);
    this.tiles.add(area);
    if (!area || !tags.name || tags.building) {
      return;
    }
    const centre = centreOf(area.bounds);
    if (shape().some(([outline = []]) => encloses(outline, centre))) {
      const minZoom = Math.min(
        area.minZoom + ZOOMS_FROM_SHAPE_TO_NAME,
        REGION_ZOOM.max,
      );
      this.tiles.add(
        label({ kind: area.kind, name: tags.name, minZoom }, centre),
      );
    }
  }
}
