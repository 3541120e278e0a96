import type { Point } from '#domain/geo';
import { UNITS_PER_DEGREE, type OsmNode } from './elements';

const PAGE_LENGTH = 65_536;

/** A growing list of numbers that stays off the JavaScript heap. */
class Column {
  length = 0;
  private readonly pages: (Float64Array | Int32Array)[] = [];

  constructor(private readonly Page: typeof Float64Array | typeof Int32Array) {}

  push(value: number): void {
    const pageNumber = Math.floor(this.length / PAGE_LENGTH);
    const page = (this.pages[pageNumber] ??= new this.Page(PAGE_LENGTH));
    page[this.length % PAGE_LENGTH] = value;
    this.length += 1;
  }

  at(index: number): number {
    const page = this.pages[Math.floor(index / PAGE_LENGTH)];
    return page?.[index % PAGE_LENGTH] ?? NaN;
  }

  /** For a column in rising order; -1 if the value is absent. */
  indexOf(value: number): number {
    let low = 0;
    let high = this.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.at(middle) < value) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low < this.length && this.at(low) === value ? low : -1;
  }
}

/**
 * Where the nodes and ways of an extract lie, in about 20 bytes a node. A node
 * is known by its slot, the order in which it was added.
 */
export class GeometryIndex {
  private readonly nodeIds = new Column(Float64Array);
  private readonly lats = new Column(Int32Array);
  private readonly lngs = new Column(Int32Array);
  private readonly wayIds = new Column(Float64Array);
  private readonly wayEnds = new Column(Int32Array);
  private readonly waySlots = new Column(Int32Array);

  get nodeCount(): number {
    return this.nodeIds.length;
  }

  addNode({ id, lat, lon }: OsmNode): void {
    this.nodeIds.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lngs.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  /** The unbroken runs of a way's slots: extracts lack nodes past their edge. */
  addWay(id: number, refs: number[]): number[][] {
    const runs: number[][] = [];
    let run: number[] = [];
    for (const ref of refs) {
      const slot = this.nodeIds.indexOf(ref);
      if (slot < 0) {
        run = [];
        continue;
      }
      if (run.length === 0) {
        runs.push(run);
      }
      run.push(slot);
      this.waySlots.push(slot);
    }
    if (runs.length > 0) {
      this.wayIds.push(id);
      this.wayEnds.push(this.waySlots.length);
    }
    return runs;
  }

  idAt = (slot: number): number => this.nodeIds.at(slot);

  pointAt = (slot: number): Point => ({
    lat: this.lats.at(slot) / UNITS_PER_DEGREE,
    lng: this.lngs.at(slot) / UNITS_PER_DEGREE,
  });

  /** Empty for a way that lies outside the extract. */
  pointsOfWay(id: number): Point[] {
    const index = this.wayIds.indexOf(id);
    if (index < 0) {
      return [];
    }
    const start = index === 0 ? 0 : this.wayEnds.at(index - 1);
    return Array.from({ length: this.wayEnds.at(index) - start }, (_, step) =>
      this.pointAt(this.waySlots.at(start + step)),
    );
  }
}
