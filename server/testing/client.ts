import { contract } from '#domain/api/contract';
import { errorBodySchema } from '#domain/api/errors';
import { deepStrictEqual, equal, ok } from 'node:assert/strict';

function encodeBody(endpoint, { body, file }) {
  if (!file) {
    return JSON.stringify(body);
  }
  const form = new FormData();
  form.append(endpoint.upload, new Blob([file]), 'photo.jpg');
  return form;
}

/** Calls the contract by name, with `{ params, query, body, file }`. */
export function apiClient(baseUrl, token = undefined) {
  /** The bare response. */
  function request(name, input = {}) {
    const endpoint = contract[name];
    const path = endpoint.path.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(input.params[key]),
    );
    const url = new URL(path, baseUrl);
    for (const [key, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined) {
        url.searchParams.set(key, value);
      }
    }
    return fetch(url, {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...input.headers,
      },
      body: encodeBody(endpoint, input),
    });
  }

  /** The reply of a call that must succeed, and hold just what its schema has. */
  async function call(name, input = {}) {
    const response = await request(name, input);
    const text = await response.text();
    ok(response.ok, `${name} answered ${response.status}: ${text}`);
    const schema = contract[name].response;
    if (!schema) {
      return text;
    }
    const reply = JSON.parse(text);
    deepStrictEqual(reply, schema.parse(reply));
    return reply;
  }

  /** `{ status, code, message, fields }` of a call that must be refused. */
  async function refusal(name, input = {}) {
    const response = await request(name, input);
    const text = await response.text();
    equal(response.ok, false, `${name} was not refused: ${text}`);
    return {
      status: response.status,
      ...errorBodySchema.parse(JSON.parse(text)).error,
    };
  }

  return { request, call, refusal };
}
