import { contract } from '#domain/api/contract';
import { errorBodySchema } from '#domain/api/errors';
import { CLOSE_UNAUTHENTICATED } from '#domain/api/socket';
import { isPlainObject, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { openSocket } from '../testing/socket';
import { addTown, TOWN_HOUSES } from '../testing/town';
import {
  fieldsOfCall,
  fieldsOfFrames,
  inputWith,
} from '../testing/walk/inputs';
import { startNeighbourhood } from '../testing/walk/neighbourhood';
import {
  anyOddValue,
  ODD_MESSAGES,
  ODD_VALUES,
} from '../testing/walk/odd-values';
import { samplesFor } from '../testing/walk/samples';
import { CALL_NAMES, sessionFor } from '../testing/walk/walk';

const RANDOM_INPUTS = 15;

/** The record that takes a call past its 404. For any other, it is the sale. */
const SUBJECTS = [
  [/Seller|ollow|lock/, 'stranger'],
  [/Item/, 'item'],
  [/openThread|createReport/, 'strangersSale'],
  [/Thread|Messages/, 'addressThread'],
  [/Report/, 'saleReport'],
];

const faults = [];
let world, caller, samples;

beforeAll(async () => {
  const log = pino({ level: 'error' }, { write: line => faults.push(line) });
  world = await startNeighbourhood({ log });
  caller = world.people.seller;
  await addTown(world.server);
  await world.server.context
    .db('users')
    .where({ id: caller.id })
    .update({ role: 'admin' });

  const { street, postalCode, point } = TOWN_HOUSES.downtown;
  const onTheRoads = [`${point.lat},${point.lng}`];
  samples = {
    ...(await samplesFor(world, caller)),
    street: [street],
    postalCode: [postalCode],
    from: onTheRoads,
    to: onTheRoads,
  };
});

afterEach(() => expect(faults.splice(0)).toEqual([]));
afterAll(() => world.server.stop());

function pathsIn(value, path) {
  const hasParts = Array.isArray(value) || isPlainObject(value);
  const parts = hasParts ? Object.entries(value) : [];
  return [
    path,
    ...parts.flatMap(([key, part]) => pathsIn(part, [...path, key])),
  ];
}

/**
 * A good input with one part spoiled, for every part and odd value, and a
 * source of inputs with several parts spoiled at random.
 */
function spoil(fields) {
  const needed = fields.filter(field => field.isNeeded);
  const spots = fields.flatMap(field =>
    pathsIn(field.values[0], field.path).map(path => ({ field, path })),
  );
  const build = (...changes) =>
    inputWith(
      [...needed, ...changes.map(([spot]) => spot.field)],
      ...changes.map(([spot, value]) => [spot.path, value]),
    );
  const changes = fc.uniqueArray(
    fc.tuple(fc.constantFrom(...spots), anyOddValue),
    { minLength: 1, maxLength: 3, selector: ([spot]) => spot.field },
  );
  return {
    singles: spots.flatMap(spot => ODD_VALUES.map(odd => build([spot, odd]))),
    mixtures: changes.map(chosen => build(...chosen)),
  };
}

const asText = value =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

/** A URL carries only text, and an empty segment would name another call. */
const onTheWire = ({ params = {}, query = {}, file, body }) => ({
  params: mapValues(params, value => asText(value)?.replace(/^\.*$/, ' ')),
  query: mapValues(query, asText),
  file: asText(file),
  body,
});

const passesSchemas = (endpoint, input) =>
  ['params', 'query', 'body'].every(
    part => endpoint[part]?.safeParse(input[part] ?? {}).success ?? true,
  );

async function expectProperAnswer(endpoint, response, sent) {
  const text = await response.text();
  const about = `${JSON.stringify(sent).slice(0, 400)} ${faults[0] ?? ''}`;
  expect(response.status, about).toBeLessThan(500);
  const schema = response.ok ? endpoint.response : errorBodySchema;
  if (schema && response.headers.get('content-type').includes('json')) {
    expect(schema.safeParse(JSON.parse(text)).error, about).toBeUndefined();
  }
}

test('every frame is answered or ignored, and the socket lives on', async () => {
  let socket = await openSocket(world.server, caller);
  async function send(frame) {
    socket.raw.send(frame);
    await socket.settle().catch(async () => {
      expect(await socket.closed, frame).toBe(CLOSE_UNAUTHENTICATED);
      socket = await openSocket(world.server, caller);
    });
  }
  const { addressThread } = world.ids;
  function sendAsNew(frame) {
    const id = frame.id === addressThread ? randomUUID() : frame.id;
    return send(JSON.stringify({ ...frame, id }));
  }

  for (const fields of fieldsOfFrames({ ...samples, uuid: [addressThread] })) {
    const { singles, mixtures } = spoil(fields);
    for (const frame of singles) {
      await sendAsNew(frame);
    }
    await fc.assert(fc.asyncProperty(mixtures, sendAsNew), {
      numRuns: RANDOM_INPUTS,
    });
  }
  for (const message of ODD_MESSAGES) {
    await send(message);
  }
});

// Reads follow the writes, so that they also meet whatever those have stored.
const [reads, writes] = [true, false].map(isRead =>
  CALL_NAMES.filter(name => (contract[name].method === 'get') === isRead),
);
const firstDelete = writes.findIndex(
  name => contract[name].method === 'delete',
);

test.each(writes.toSpliced(firstDelete, 0, ...reads))(
  '%s answers malformed and extreme input properly',
  async name => {
    const endpoint = contract[name];
    const client = await sessionFor(name, world.server, caller);
    const [, subject = 'sale'] = SUBJECTS.find(([of]) => of.test(name)) ?? [];
    const uuid = [world.ids[subject]];
    const fields = fieldsOfCall(endpoint, { ...samples, uuid });
    async function send(input) {
      // While one report is open, another on the same target stores nothing.
      if (name === 'createReport') {
        const { db } = world.server.context;
        await db('reports').where({ reporterId: caller.id }).delete();
      }
      const response = await client.request(name, input);
      await expectProperAnswer(endpoint, response, input);
    }
    if (fields.length === 0) {
      return send({});
    }

    // What a schema lets through is what reaches the services and the database.
    const { singles, mixtures } = spoil(fields);
    for (const input of singles.map(onTheWire)) {
      if (passesSchemas(endpoint, input)) {
        await send(input);
      }
    }
    await fc.assert(fc.asyncProperty(mixtures.map(onTheWire), send), {
      numRuns: RANDOM_INPUTS,
    });

    const url = world.server.url + endpoint.path.replace(':id', uuid[0]);
    const method = endpoint.method.toUpperCase();
    const headers = { authorization: `Bearer ${caller.token}` };
    for (const body of endpoint.body || endpoint.upload ? ODD_MESSAGES : []) {
      const response = await fetch(url, { method, headers, body });
      await expectProperAnswer(endpoint, response, body);
    }
  },
);
