import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Endpoint, InputOf, ResponseOf } from '#domain/api/endpoint';
import { errorBodySchema } from '#domain/api/errors';
import { SECOND_MS } from '#domain/units';
import { ApiError, offlineError } from './api-error';
import { createListeners } from './listeners.utils';
import type { keptPhotoPart } from './photo-files.service';
import { settings } from './settings.service';

const CALL_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 90 * SECOND_MS;

type FilePart = NonNullable<Awaited<ReturnType<typeof keptPhotoPart>>>;

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface CallOptions {
  signal?: AbortSignal;
}

interface UploadOptions extends CallOptions {
  onProgress?: (fraction: number) => void;
}

export interface ClockReading {
  /** The reply's Date header, which drops the milliseconds. */
  stampedAt: number;
  roundTripMs: number;
}

const client = axios.create({
  adapter: 'xhr',
  baseURL: settings.serverUrl,
  timeout: CALL_TIMEOUT_MS,
  validateStatus: null,
});

const clockReadings = createListeners<ClockReading>();
const failures = createListeners<ApiError>();
let sessionToken: string | undefined;

export const onClockReading = clockReadings.add;

/** Leaves out calls that were made for an earlier session. */
export const onApiFailure = failures.add;

export function setApiToken(token: string | undefined): void {
  sessionToken = token;
}

export function callApi<Call extends Endpoint>(
  endpoint: Call,
  input: InputOf<Call>,
  { signal }: CallOptions = {},
): Promise<ResponseOf<Call>> {
  const { params = {}, query = {}, body } = input as AnyInput;
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return exchange(endpoint, { url, params: asText(query), data: body, signal });
}

export function uploadFile<Call extends Endpoint & { upload: string }>(
  endpoint: Call,
  part: FilePart,
  { onProgress, signal }: UploadOptions = {},
): Promise<ResponseOf<Call>> {
  const form = new FormData();
  form.append(endpoint.upload, part);
  return exchange(endpoint, {
    url: endpoint.path,
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    signal,
  });
}

/** A list becomes comma-separated. */
function asText(query: Record<string, unknown>) {
  return Object.fromEntries(
    Object.entries(query)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, text]) => text !== ''),
  );
}

async function exchange<Call extends Endpoint>(
  endpoint: Call,
  request: AxiosRequestConfig,
): Promise<ResponseOf<Call>> {
  const token = sessionToken;
  const sentAt = Date.now();
  const reply = await replyTo({
    ...request,
    method: endpoint.method,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  if (reply) {
    readClock(reply, sentAt);
    const isForAnother = token !== sessionToken && givesOwnData(endpoint);
    if (isSuccess(endpoint, reply) && !isForAnother) {
      return reply.data;
    }
  }
  const error = errorOf(reply);
  if (token === sessionToken) {
    failures.tell(error);
  }
  throw error;
}

/** Such a reply counts as lost if it outlives its session: no one inherits it. */
const givesOwnData = ({ access, response }: Endpoint) =>
  access !== 'anyone' && response !== undefined;

async function replyTo(request: AxiosRequestConfig) {
  try {
    return await client.request(request);
  } catch (error) {
    if (axios.isCancel(error)) {
      throw error;
    }
    return undefined;
  }
}

function readClock({ headers }: AxiosResponse, sentAt: number) {
  const stampedAt = Date.parse(String(headers.date));
  // A reply that may be cached can carry the date of its first use.
  if (headers['cache-control'] === 'no-store' && !Number.isNaN(stampedAt)) {
    const roundTripMs = Math.max(0, Date.now() - sentAt);
    clockReadings.tell({ stampedAt, roundTripMs });
  }
}

/** The sign-in page of a public Wi-Fi network also answers 200. */
function isSuccess(endpoint: Endpoint, { status, data }: AxiosResponse) {
  return endpoint.response
    ? status === 200 && typeof data === 'object'
    : status === 204;
}

/** A reply from anything but our server, such as a proxy, counts as none. */
function errorOf(reply: AxiosResponse | undefined): ApiError {
  const body = errorBodySchema.safeParse(reply?.data);
  return reply && body.success
    ? new ApiError(reply.status, body.data.error)
    : offlineError();
}
