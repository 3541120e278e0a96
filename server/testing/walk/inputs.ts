import { clientFrameSchema } from '#domain/api/socket';
import { uniqBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as z from 'zod';

/** Some calls need a place, although each way of giving one is optional. */
const ALWAYS_GIVEN = ['lat', 'lng'];

function valuesOf(name, schema, samples) {
  if (schema.anyOf) {
    return schema.anyOf.flatMap(option => valuesOf(name, option, samples));
  }
  if (schema.enum || 'const' in schema) {
    return schema.enum ?? [schema.const];
  }
  switch (schema.type) {
    case 'null':
      return [null];
    case 'boolean':
      return [true, false];
    case 'array': {
      const items = valuesOf(name, schema.items, samples);
      return schema.items.format === 'uuid' ? [items] : items.map(one => [one]);
    }
    case 'object':
      return [inputWith(fieldsIn(schema, [], samples))];
  }
  const values = samples[schema.format] ?? samples[name];
  if (!values) {
    throw new Error(`The field "${name}" needs values in samples.ts.`);
  }
  return values;
}

function fieldsIn({ properties, required = [] }, parents, samples) {
  return Object.entries(properties).map(([name, schema]) => ({
    path: [...parents, name],
    values: valuesOf(name, schema, samples),
    isNeeded: [...required, ...ALWAYS_GIVEN].includes(name),
    isId: schema.format === 'uuid',
    isChoice: 'enum' in schema,
  }));
}

function fieldsOf(schema, parents, samples) {
  const options = { io: 'input', unrepresentable: 'any' };
  return fieldsIn(z.toJSONSchema(schema, options), parents, samples);
}

/** Throws for a field that has no samples, so that no new call goes untried. */
export function fieldsOfCall(endpoint, samples) {
  const fields = ['params', 'query', 'body']
    .filter(part => endpoint[part])
    .flatMap(part => fieldsOf(endpoint[part], [part], samples));
  const file = { path: ['file'], values: samples.file, isNeeded: true };
  return endpoint.upload ? [...fields, file] : fields;
}

export const fieldsOfFrames = samples =>
  clientFrameSchema.options.map(schema => fieldsOf(schema, [], samples));

/** Each field's first value, then the `[path, value]` pairs of `changes`. */
export function inputWith(fields, ...changes) {
  const input = {};
  const firsts = fields.map(({ path, values }) => [path, values[0]]);
  for (const [path, value] of [...firsts, ...changes]) {
    set(input, path, structuredClone(value));
  }
  return input;
}

const changesOf = fields =>
  fields.flatMap(({ path, values }) => values.map(value => [path, value]));

/**
 * The barest input and the fullest, each value of each field in turn, and every
 * known id with each value of the first choice, such as the kind of record.
 */
export function inputsOf(fields) {
  const needed = fields.filter(field => field.isNeeded);
  const written = fields.filter(({ path }) => path[0] !== 'query');
  const kinds = changesOf(needed.filter(field => field.isChoice).slice(0, 1));
  const inputs = [
    inputWith(needed),
    ...changesOf(needed.filter(field => field.isId)).flatMap(id => [
      inputWith([...needed, ...written], id),
      ...kinds.map(kind => inputWith(needed, id, kind)),
    ]),
    ...changesOf(fields).map(change => inputWith(needed, change)),
    inputWith(fields),
  ];
  return uniqBy(inputs, input => JSON.stringify(input));
}
