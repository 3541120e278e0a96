import { contains, type Bounds } from '#domain/bounds';
import { pointSchema } from '#domain/fields';
import { parsePostalCode } from '#domain/postal-code';
import { CsvError, parse, type Info } from 'csv-parse';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import { OperatorError } from '../../platform/errors';
import { RANGE_STEPS } from '../records';
import type { AddressBuilder } from './address-builder';

const MAX_ROW_BYTES = 1024 * 1024;

const lineString = z
  .string()
  .regex(/^LINESTRING ?\(.*\)$/)
  .transform(text =>
    text
      .slice(text.indexOf('(') + 1, -1)
      .split(',')
      .map(pair => {
        const [lng, lat] = pair.trim().split(' ');
        return { lat: Number(lat), lng: Number(lng) };
      }),
  )
  .pipe(z.array(pointSchema).min(2));

// The "city" column is left out because it holds the county.
const rowSchema = z.object({
  from: z.coerce.number().int(),
  to: z.coerce.number().int(),
  interpolation: z
    .string()
    .transform(word => RANGE_STEPS.get(word))
    .pipe(z.number()),
  street: z.string(),
  postcode: z.string(),
  geometry: lineString,
});

function checkColumns(header: string[]): string[] {
  const expected = Object.keys(rowSchema.shape);
  if (!expected.every(column => header.includes(column))) {
    throw new OperatorError(
      `This is not a TIGER address file. Its first line must name the columns ${expected.join(';')}.`,
    );
  }
  return header;
}

const damagedAt = (line: unknown) =>
  new OperatorError(
    `The file is damaged or truncated at line ${line}. Download it again.`,
  );

/** Reads the US Census Bureau's address ranges, in Nominatim's CSV layout. */
export async function readTiger(
  path: string,
  area: Bounds,
  addresses: AddressBuilder,
  onProgress: (share: number) => void,
): Promise<void> {
  const { size } = await stat(path);
  const parser = parse({
    delimiter: ';',
    columns: checkColumns,
    bom: true,
    info: true,
    relax_quotes: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_BYTES,
  });

  async function addRows(rows: AsyncIterable<{ record: unknown; info: Info }>) {
    for await (const { record, info } of rows) {
      const { data: row } = rowSchema.safeParse(record);
      if (!row) {
        throw damagedAt(info.lines);
      }
      if (row.street && row.geometry.some(point => contains(area, point))) {
        addresses.addRange(row.street, {
          first: row.from,
          last: row.to,
          step: row.interpolation,
          line: row.geometry,
          postalCode: parsePostalCode(row.postcode, 'US'),
        });
      }
      onProgress(info.bytes / size);
    }
  }

  await pipeline(createReadStream(path), parser, addRows).catch(error => {
    throw error instanceof CsvError ? damagedAt(error.lines) : error;
  });
}
