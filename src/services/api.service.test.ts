import { salesApi } from '#domain/api/sales';
import { systemApi } from '#domain/api/system';
import { serveOnLoopback } from '../testing/loopback';
import { phone } from '../testing/phone';
import {
  callApi,
  onApiFailure,
  onClockReading,
  setApiToken,
} from './api.service';

let answer;
const server = serveOnLoopback((request, response) =>
  answer(request, response),
);

function answerWith(status, body, headers = {}) {
  answer = (_, response) => response.writeHead(status, headers).end(body);
}

const getConfig = () => callApi(systemApi.getConfig, {});

beforeEach(() => {
  phone.network.connectTo(`http://${server.host()}`);
  setApiToken('sample-token');
});
afterEach(() => jest.useRealTimers());

test('the path, the query and the token are sent as the server reads them', async () => {
  answer = ({ url, headers }, response) =>
    response.end(JSON.stringify([url, headers.authorization]));
  expect(await callApi(salesApi.getSale, { params: { id: '../me?' } })).toEqual(
    ['/sales/..%2Fme%3F', 'Bearer sample-token'],
  );
  const query = {
    lat: 0,
    lng: -1.5,
    category: ['kids', 'tools'],
    cursor: null,
  };
  const [url] = await callApi(salesApi.listSales, { query });
  expect(url).toBe('/sales?lat=0&lng=-1.5&category=kids,tools');
});

test('a refusal keeps its status and fields', async () => {
  const error = { code: 'invalid', message: 'No.', fields: { title: 'No.' } };
  answerWith(400, JSON.stringify({ error }));
  await expect(getConfig()).rejects.toMatchObject({
    ...error,
    status: 400,
    isTemporary: false,
  });
});

test.each([200, 401, 404, 502])(
  "someone else's page with status %i counts as offline",
  async status => {
    answerWith(status, '<html>Welcome to the café</html>');
    await expect(getConfig()).rejects.toMatchObject({ isOffline: true });
    await expect(callApi(systemApi.checkHealth, {})).rejects.toMatchObject({
      isOffline: true,
    });
  },
);

test('a timeout counts as offline', async () => {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick'],
    advanceTimers: true,
  });
  answer = () => jest.advanceTimersByTime(15_000);
  await expect(getConfig()).rejects.toMatchObject({ isOffline: true });
});

test('a late 401 for an earlier session is not reported', async () => {
  const listener = jest.fn();
  const stop = onApiFailure(listener);
  answerWith(
    401,
    JSON.stringify({ error: { code: 'unauthenticated', message: '' } }),
  );
  const late = getConfig();
  setApiToken('newer-token');
  await expect(late).rejects.toMatchObject({ status: 401 });
  expect(listener).not.toHaveBeenCalled();
  await expect(getConfig()).rejects.toMatchObject({ status: 401 });
  expect(listener).toHaveBeenCalledTimes(1);
  stop();
});

test("an account's reply that comes after signing out counts as lost", async () => {
  answerWith(200, JSON.stringify({ street: '16 Acorn Street' }));
  const late = callApi(salesApi.createSale, { body: {} });
  setApiToken(undefined);
  await expect(late).rejects.toMatchObject({ isOffline: true });
});

test('only a reply that cannot have been cached tells the time', async () => {
  const listener = jest.fn();
  const stop = onClockReading(listener);
  const date = 'Thu, 13 May 2027 14:00:00 GMT';
  for (const caching of ['max-age=60', 'no-store']) {
    answerWith(200, '{}', { date, 'cache-control': caching });
    await getConfig();
  }
  expect(listener.mock.calls).toMatchObject([
    [{ stampedAt: Date.parse(date) }],
  ]);
  stop();
});
