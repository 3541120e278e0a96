import { contract } from '#domain/api/contract';
import type { Access, Endpoint } from '#domain/api/endpoint';
import { errorBodySchema } from '#domain/api/errors';
import * as z from 'zod';
import { version } from '../../platform/package-files';

const WHO_MAY_CALL: Record<Access, string> = {
  anyone: 'Needs no account.',
  account: 'Needs an account, even a suspended one.',
  active: 'Needs an account that is not suspended.',
  admin: 'Needs a moderator.',
};

const describeInput = (schema: z.ZodType) =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const asJson = (schema: object) => ({ 'application/json': { schema } });

function describeParameters(place: 'path' | 'query', fields?: z.ZodObject) {
  return Object.entries<z.ZodType>(fields?.shape ?? {}).map(
    ([name, field]) => ({
      name,
      in: place,
      required: !field.safeParse(undefined).success,
      schema: describeInput(field),
    }),
  );
}

function describeBody({ body, upload }: Endpoint) {
  if (upload) {
    const properties = { [upload]: { type: 'string', format: 'binary' } };
    const schema = { type: 'object', properties, required: [upload] };
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return (
    body && {
      required: !body.safeParse({}).success,
      content: asJson(describeInput(body)),
    }
  );
}

function describeSuccess({ response, produces }: Endpoint) {
  if (response) {
    const content = asJson(z.toJSONSchema(response));
    return { 200: { description: 'Success', content } };
  }
  if (produces) {
    return { 200: { description: 'Success', content: { [produces]: {} } } };
  }
  return { 204: { description: 'Done' } };
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  const withToken = { token: [] };
  return {
    operationId,
    summary: endpoint.summary,
    description: WHO_MAY_CALL[endpoint.access],
    security: endpoint.access === 'anyone' ? [{}, withToken] : [withToken],
    parameters: [
      ...describeParameters('path', endpoint.params),
      ...describeParameters('query', endpoint.query),
    ],
    requestBody: describeBody(endpoint),
    responses: {
      ...describeSuccess(endpoint),
      '4XX': { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi() {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method]: describeOperation(name, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Yard Sale', version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refused',
          content: asJson(z.toJSONSchema(errorBodySchema)),
        },
      },
    },
  };
}
