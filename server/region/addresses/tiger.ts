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

const houseNumber = z.string().regex(/^\d+$/).transform(Number);

/** A spreadsheet drops the leading zeros of New England's ZIP codes. */
const zipCode = z
  .string()
  .transform(text =>
    text ? parsePostalCode(text.padStart(5, '0'), 'US') : null,
  );

// The "city" column is left out because it holds the county.
const rowSchema = z.object({
  from: houseNumber,
  to: houseNumber,
  interpolation: z
    .string()
    .transform(word => RANGE_STEPS.get(word))
    .pipe(z.number()),
  street: z.string(),
  postcode: zipCode,
  geometry: lineString,
});

function checkColumns(header: string[]): string[] {
  const expected = Object.keys(rowSchema.shape);
  const columns = header.map(column => column.toLowerCase());
  if (!expected.every(column => columns.includes(column))) {
    throw new OperatorError(
      `This is not a TIGER address file. Its first line must name these columns, with semicolons between them: ${expected.join(';')}`,
    );
  }
  return columns;
}

const damagedAt = (place: string) =>
  new OperatorError(
    `The file is damaged or truncated at ${place}. Download it again.`,
  );

function parseRow(record: unknown, line: number) {
  const { data, error } = rowSchema.safeParse(record);
  if (error) {
    const column = String(error.issues[0]?.path[0]);
    throw damagedAt(`line ${line}, in the column "${column}"`);
  }
  return data;
}

/** Reads the US Census Bureau's address ranges, in Nominatim's CSV layout. */
export async function readTiger(
  path: string,
  area: Bounds,
  addresses: Pick<AddressBuilder, 'addRange'>,
  onProgress: (share: number) => void,
): Promise<void> {
  const { size } = await stat(path);

  function addRow(record: unknown, { lines, bytes }: Info): undefined {
    const row = parseRow(record, lines);
    if (row.street && row.geometry.some(point => contains(area, point))) {
      addresses.addRange(row.street, {
        first: row.from,
        last: row.to,
        step: row.interpolation,
        line: row.geometry,
        postalCode: row.postcode,
      });
    }
    onProgress(bytes / size);
  }

  const parser = parse({
    delimiter: [';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: checkColumns,
    bom: true,
    trim: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_BYTES,
    on_record: addRow,
  });
  await pipeline(createReadStream(path), parser.resume()).catch(error => {
    throw error instanceof CsvError ? damagedAt(`line ${error.lines}`) : error;
  });
}
