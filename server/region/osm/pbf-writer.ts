import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import {
  ELEMENT_TYPES,
  UNITS_PER_DEGREE,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './elements';

// The numbers passed to the writer are those of the fields in OpenStreetMap's
// fileformat.proto and osmformat.proto.

/** Gives a text's place in the string table of the block. */
type Intern = (text: string) => number;

const ELEMENTS_PER_BLOCK = 8000;

function message(write: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

const steps = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

const toUnits = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);

const tagPairs = ({ tags = {} }: OsmElement) =>
  Object.entries(tags).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, value] as const],
  );

function encodeNodes(nodes: OsmNode[], intern: Intern): Uint8Array {
  return message(dense => {
    dense.writePackedSVarint(1, steps(nodes.map(node => node.id)));
    dense.writePackedSVarint(8, steps(nodes.map(node => toUnits(node.lat))));
    dense.writePackedSVarint(9, steps(nodes.map(node => toUnits(node.lon))));
    dense.writePackedVarint(
      10,
      nodes.flatMap(node => [...tagPairs(node).flat().map(intern), 0]),
    );
  });
}

function encodeWayOrRelation(element: OsmWay | OsmRelation, intern: Intern) {
  const pairs = tagPairs(element);
  const keys = pairs.map(([key]) => intern(key));
  const values = pairs.map(([, value]) => intern(value));
  return message(writer => {
    writer.writeVarintField(1, element.id);
    writer.writePackedVarint(2, keys);
    writer.writePackedVarint(3, values);
    if (element.type === 'way') {
      writer.writePackedSVarint(8, steps(element.refs));
      return;
    }
    const { members } = element;
    const roles = members.map(({ role }) => intern(role));
    const types = members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
    writer.writePackedVarint(8, roles);
    writer.writePackedSVarint(9, steps(members.map(({ ref }) => ref)));
    writer.writePackedVarint(10, types);
  });
}

/** All of `elements` are of one type. */
function encodeBlock(elements: OsmElement[]): Uint8Array {
  const strings = new Map<string, number>();
  const intern: Intern = text => {
    const place = strings.get(text) ?? strings.size + 1;
    strings.set(text, place);
    return place;
  };
  const group = message(writer => {
    const nodes = elements.filter(element => element.type === 'node');
    if (nodes.length > 0) {
      writer.writeBytesField(2, encodeNodes(nodes, intern));
    }
    for (const element of elements.filter(other => other.type !== 'node')) {
      const field = element.type === 'way' ? 3 : 4;
      writer.writeBytesField(field, encodeWayOrRelation(element, intern));
    }
  });
  const table = message(writer =>
    ['', ...strings.keys()].forEach(text => writer.writeStringField(1, text)),
  );
  return message(block => {
    block.writeBytesField(1, table);
    block.writeBytesField(2, group);
  });
}

function frame(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = message(writer => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = message(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function* encodeFile(elements: Iterable<OsmElement>) {
  const features = message(header => {
    header.writeStringField(4, 'OsmSchema-V0.6');
    header.writeStringField(4, 'DenseNodes');
  });
  yield frame('OSMHeader', features);

  let block: OsmElement[] = [];
  for (const element of elements) {
    const changesType = block[0] && block[0].type !== element.type;
    if (changesType || block.length === ELEMENTS_PER_BLOCK) {
      yield frame('OSMData', encodeBlock(block));
      block = [];
    }
    block.push(element);
  }
  yield frame('OSMData', encodeBlock(block));
}

export const writePbf = (path: string, elements: Iterable<OsmElement>) =>
  writeFile(path, encodeFile(elements));
