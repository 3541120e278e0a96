import { serveOnLoopback } from '../testing/loopback';
import { phone } from '../testing/phone';
import { recheckConnection, watchConnection } from './network.service';

let healthStatus;
const server = serveOnLoopback((request, response) => {
  response
    .writeHead(request.url.startsWith('/health') ? healthStatus : 404)
    .end();
});

function finding(expected) {
  let stop;
  return new Promise(resolve => {
    stop = watchConnection(online => online === expected && resolve(online));
  }).finally(() => stop());
}

beforeEach(() => {
  healthStatus = 204;
  phone.network.connectTo(`http://${server.host()}`);
  recheckConnection();
  return finding(true);
});

test('losing the network and finding it again are both noticed', async () => {
  phone.network.goOffline();
  expect(await finding(false)).toBe(false);
  phone.network.goOnline();
  expect(await finding(true)).toBe(true);
});

test('Wi-Fi that answers with its own sign-in page is offline', async () => {
  healthStatus = 200;
  recheckConnection();
  expect(await finding(false)).toBe(false);
});
