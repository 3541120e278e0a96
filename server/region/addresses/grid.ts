import type { Point } from '#domain/geo';

/** Holds a value for each square of the map that needs one. */
export class Grid<Value> {
  private readonly cells = new Map<number, Value>();

  constructor(private readonly degrees: number) {}

  private keyOf({ lat, lng }: Point, north = 0, east = 0): number {
    const columns = Math.ceil(360 / this.degrees);
    const row = Math.floor(lat / this.degrees) + north;
    return row * columns + Math.floor(lng / this.degrees) + east;
  }

  /** The value of the point's square, which is made if it has none. */
  at(point: Point, make: () => Value): Value {
    const key = this.keyOf(point);
    const value = this.cells.get(key) ?? make();
    this.cells.set(key, value);
    return value;
  }

  /** The values within `reach` squares of the point's own, that included. */
  around(point: Point, reach: number): Value[] {
    const steps = Array.from({ length: 2 * reach + 1 }, (_, n) => n - reach);
    return steps
      .flatMap(north =>
        steps.map(east => this.cells.get(this.keyOf(point, north, east))),
      )
      .filter(value => value !== undefined);
  }

  values(): Value[] {
    return [...this.cells.values()];
  }
}
