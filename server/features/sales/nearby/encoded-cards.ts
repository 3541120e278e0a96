import type { Page } from '#domain/api/parameters';
import type { SaleCard, SaleMarks } from '#domain/sale';

/** A card's JSON in two parts: what all viewers share, then one viewer's marks. */
interface SplitCard {
  start: Buffer;
  marks: SaleMarks;
}

const PAGE_START = Buffer.from('{"results":[');
const cardEnds = new Map<number, Buffer>();

export function encodeCardStart(card: Omit<SaleCard, keyof SaleMarks>): Buffer {
  const unclosed = JSON.stringify(card).slice(0, -1);
  return Buffer.from(`${unclosed},`);
}

/** Ends with the comma that comes before the next card. */
function encodeCardEnd(marks: SaleMarks): Buffer {
  const { opened, favorite, visited } = marks;
  const key = Number(opened) * 4 + Number(favorite) * 2 + Number(visited);
  let end = cardEnds.get(key);
  if (!end) {
    end = Buffer.from(`${JSON.stringify(marks).slice(1)},`);
    cardEnds.set(key, end);
  }
  return end;
}

export function encodeCardPage({ results, next }: Page<SplitCard>): Buffer {
  const parts: Buffer[] = [PAGE_START];
  results.forEach(({ start, marks }, position) => {
    const end = encodeCardEnd(marks);
    const isLast = position === results.length - 1;
    parts.push(start, isLast ? end.subarray(0, -1) : end);
  });
  parts.push(Buffer.from(`],"next":${JSON.stringify(next)}}`));
  return Buffer.concat(parts);
}
