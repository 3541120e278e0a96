import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../platform/errors';
import { ELEMENT_TYPES, type OsmElement } from './elements';

// The library decodes each block. Its own stream throws where nothing can catch
// it, so the blocks are found here, which also exposes a cut-off file at once.

interface Block {
  start: number;
  size: number;
}

const LENGTH_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const SIGNATURE_WITHIN_BYTES = 32;

const notPbf = () =>
  new OperatorError(
    'This is not an OpenStreetMap .osm.pbf file. Convert an XML extract with: osmium cat FILE.osm -o FILE.osm.pbf',
  );
const truncated = () =>
  new OperatorError('The file is truncated. Download it again.');
const damaged = () =>
  new OperatorError('The file is damaged. Download it again.');
const unsorted = () =>
  new OperatorError(
    'The file is not sorted by type and id. Sort it with: osmium sort FILE -o sorted.osm.pbf',
  );

async function readBytes(file: FileHandle, { start, size }: Block) {
  const read = await file.read(Buffer.alloc(size), 0, size, start);
  return read.buffer.subarray(0, read.bytesRead);
}

function decoding<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw damaged();
  }
}

function decodeHeader(bytes: Buffer) {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === 1) {
        header.type = reader.readString();
      } else if (field === 3) {
        header.size = reader.readVarint();
      }
    },
    { type: '', size: 0 },
  );
}

function decodeBlock(bytes: Buffer): OsmElement[] {
  const contents = new PbfReader(bytes).readFields<Uint8Array[]>(
    (field, found, reader) => {
      if (field === 1) {
        found.push(reader.readBytes());
      } else if (field === 3) {
        const limit = { maxOutputLength: MAX_BLOCK_BYTES };
        found.push(inflateSync(reader.readBytes(), limit));
      }
    },
    [],
  );
  return parse(Buffer.concat(contents), {}) as OsmElement[];
}

async function findBlocks(file: FileHandle): Promise<Block[]> {
  const opening = await readBytes(file, {
    start: 0,
    size: SIGNATURE_WITHIN_BYTES,
  });
  if (!opening.includes('OSMHeader')) {
    throw notPbf();
  }
  const { size: end } = await file.stat();
  let position = 0;
  const take = (size: number, limit: number): Block => {
    if (size === 0 || size > limit) {
      throw damaged();
    }
    if (position + size > end) {
      throw truncated();
    }
    position += size;
    return { start: position - size, size };
  };

  const blocks: Block[] = [];
  while (position < end) {
    const length = await readBytes(file, take(LENGTH_BYTES, LENGTH_BYTES));
    const header = await readBytes(
      file,
      take(length.readUInt32BE(), MAX_HEADER_BYTES),
    );
    const { type, size } = decoding(() => decodeHeader(header));
    const block = take(size, MAX_BLOCK_BYTES);
    if (type === 'OSMData') {
      blocks.push(block);
    }
  }
  return blocks;
}

function follows(element: OsmElement, previous: OsmElement): boolean {
  return element.type === previous.type
    ? element.id > previous.id
    : ELEMENT_TYPES.indexOf(element.type) >
        ELEMENT_TYPES.indexOf(previous.type);
}

/** Streams a sorted extract: its nodes, then its ways, then its relations. */
export async function readPbf(
  path: string,
  visit: (element: OsmElement) => void,
  onProgress: (share: number) => void = () => {},
): Promise<void> {
  const file = await open(path);
  try {
    const blocks = await findBlocks(file);
    let previous: OsmElement | undefined;
    for (const [index, block] of blocks.entries()) {
      const bytes = await readBytes(file, block);
      for (const element of decoding(() => decodeBlock(bytes))) {
        if (previous && !follows(element, previous)) {
          throw unsorted();
        }
        visit(element);
        previous = element;
      }
      onProgress((index + 1) / blocks.length);
    }
  } finally {
    await file.close();
  }
}
