import type { Page } from '#domain/api/parameters';
import type { SaleMarks } from '#domain/sale';

/** A card's JSON in parts: one viewer's marks, and what all viewers share. */
interface SplitCard {
  fields: Buffer[];
  marks: SaleMarks;
}

const PAGE_START = Buffer.from('{"results":[');
const cardStarts = new Map<number, Buffer>();

/** Fields that can follow others between a pair of braces. */
export const toJsonFields = (fields: object) =>
  `,${JSON.stringify(fields).slice(1, -1)}`;

const END_OF_CARD_BEFORE = '},';

function encodeCardStart(marks: SaleMarks): Buffer {
  const { opened, favorite, visited } = marks;
  const key = Number(opened) * 4 + Number(favorite) * 2 + Number(visited);
  let start = cardStarts.get(key);
  if (!start) {
    const unclosed = JSON.stringify(marks).slice(0, -1);
    start = Buffer.from(END_OF_CARD_BEFORE + unclosed);
    cardStarts.set(key, start);
  }
  return start;
}

export function encodeCardPage({ results, next }: Page<SplitCard>): Buffer {
  const parts: Buffer[] = [PAGE_START];
  results.forEach(({ fields, marks }, position) => {
    const start = encodeCardStart(marks);
    const isFirst = position === 0;
    parts.push(isFirst ? start.subarray(END_OF_CARD_BEFORE.length) : start);
    parts.push(...fields);
  });
  const endOfLastCard = results.length > 0 ? '}' : '';
  parts.push(Buffer.from(`${endOfLastCard}],"next":${JSON.stringify(next)}}`));
  return Buffer.concat(parts);
}
