import { SECOND_MS } from '#domain/units';

const TIMEOUT_MS = 4 * SECOND_MS;

/** Asks an engine that the operator hosts, posting `body` if there is one. */
export async function askEngine(url: string, body?: object): Promise<unknown> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', 'user-agent': 'yard-sale' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) {
    throw Object.assign(new Error('The engine refused'), {
      code: response.status,
    });
  }
  return JSON.parse(text);
}
