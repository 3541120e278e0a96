import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmWay,
  Tags,
} from '../osm/elements';
import type { GeometryIndex } from '../osm/geometry-index';

const DRIVABLE =
  /^(?:(?:motorway|trunk|primary|secondary|tertiary)(?:_link)?|unclassified|residential|living_street|service|road)$/;

/** Names and survey notes do not change a drive, and are most of the bytes. */
const NEEDLESS_TAG = /name|^tiger:|^source|^note/;

/** Each run of a way that the extract's edge cuts apart gets an id of its own. */
const IDS_PER_WAY = 8;

export const isDrivable = (tags: Tags) => DRIVABLE.test(tags.highway ?? '');

/** The part of an extract that a car can use, for the routing engine to read. */
export class RoadExtract {
  private readonly ways: { id: number; slots: number[]; tags: string }[] = [];
  private readonly nodeTags = new Map<number, Tags>();
  private readonly restrictions: OsmRelation[] = [];

  constructor(private readonly geometry: GeometryIndex) {}

  get isEmpty(): boolean {
    return this.ways.length === 0;
  }

  addNode({ id, tags }: OsmNode): void {
    if (tags?.barrier || tags?.highway) {
      this.nodeTags.set(id, tags);
    }
  }

  addWay({ id, tags = {} }: OsmWay, runs: number[][]): void {
    if (!isDrivable(tags) && tags.route !== 'ferry') {
      return;
    }
    const needed = Object.keys(tags).filter(key => !NEEDLESS_TAG.test(key));
    runs.slice(0, IDS_PER_WAY).forEach((run, index) =>
      this.ways.push({
        id: id * IDS_PER_WAY + index,
        slots: run,
        tags: JSON.stringify(tags, needed),
      }),
    );
  }

  addTurnRestriction(relation: OsmRelation): void {
    const ways = relation.members.filter(({ type }) => type === 'way');
    if (ways.every(({ ref }) => this.geometry.pointsOfWay(ref).length > 0)) {
      const members = relation.members.map(member =>
        member.type === 'way'
          ? { ...member, ref: member.ref * IDS_PER_WAY }
          : member,
      );
      this.restrictions.push({ ...relation, members });
    }
  }

  *elements(): Generator<OsmElement> {
    const { idAt, pointAt, nodeCount } = this.geometry;
    const isUsed = new Uint8Array(nodeCount);
    this.ways.forEach(({ slots }) => slots.forEach(slot => (isUsed[slot] = 1)));
    for (let slot = 0; slot < nodeCount; slot += 1) {
      if (isUsed[slot]) {
        const id = idAt(slot);
        const { lat, lng } = pointAt(slot);
        yield { type: 'node', id, lat, lon: lng, tags: this.nodeTags.get(id) };
      }
    }
    for (const { id, slots, tags } of this.ways) {
      yield { type: 'way', id, refs: slots.map(idAt), tags: JSON.parse(tags) };
    }
    yield* this.restrictions;
  }
}
