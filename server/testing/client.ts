import { contract } from '#domain/api/contract';
import type { Endpoint } from '#domain/api/endpoint';
import { errorBodySchema } from '#domain/api/errors';
import { deepStrictEqual, equal, ok } from 'node:assert/strict';

type CallName = keyof typeof contract;

interface Input {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
  file?: Buffer;
  headers?: Record<string, string>;
}

function encodeBody(endpoint: Endpoint, { body, file }: Input) {
  if (!file || !endpoint.upload) {
    return JSON.stringify(body);
  }
  const form = new FormData();
  form.append(endpoint.upload, new Blob([file]), 'photo.jpg');
  return form;
}

/** Calls the contract by name, with `{ params, query, body, file }`. */
export function apiClient(baseUrl: string, token?: string) {
  /** The bare response. */
  function request(name: CallName, input: Input = {}) {
    const endpoint = contract[name];
    const path = endpoint.path.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(String(input.params?.[key])),
    );
    const url = new URL(path, baseUrl);
    for (const [key, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined) {
        url.searchParams.set(key, String(value));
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
  async function call(name: CallName, input: Input = {}) {
    const response = await request(name, input);
    const text = await response.text();
    ok(response.ok, `${name} answered ${response.status}: ${text}`);
    const { response: schema }: Endpoint = contract[name];
    if (!schema) {
      return text;
    }
    const reply = JSON.parse(text);
    deepStrictEqual(reply, schema.parse(reply));
    return reply;
  }

  /** `{ status, code, message, fields }` of a call that must be refused. */
  async function refusal(name: CallName, input: Input = {}) {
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
