import { json } from 'node:stream/consumers';
import { loadToken } from '../../services/token.service';
import { launchApp } from '../../testing/app';
import { serveOnLoopback } from '../../testing/loopback';
import { phone } from '../../testing/phone';
import { sampleSession } from '../../testing/sessions';

const SESSION = sampleSession('shopper');

// A stand-in, since the real server would ask Google for its keys.
const server = serveOnLoopback(async (request, response) => {
  const answer = (status, body) =>
    response.writeHead(status).end(JSON.stringify(body));
  const refuse = (status, code) =>
    answer(status, { error: { code, message: 'Not this time.' } });

  if (request.url.startsWith('/health')) {
    return answer(204);
  }
  if (request.url === '/config') {
    return answer(200, { googleClientId: 'web-client' });
  }
  if (request.url !== '/auth/google') {
    return refuse(404, 'not_found');
  }
  const { idToken } = await json(request);
  return idToken === 'good'
    ? answer(200, SESSION)
    : refuse(401, 'wrong_credentials');
});

test('a refused Google token is explained, and a good one signs in', async () => {
  phone.network.connectTo(`http://${server.host()}`);
  phone.system.buildSettings.GOOGLE_IOS_CLIENT_ID = 'ios-client';
  phone.otherApps.sendLinkWhileClosed('yardsale://profile');
  const app = await launchApp();
  await app.tap('Sign in');

  phone.google.answerWith('bad');
  await app.tap('Continue with Google');
  await app.screen.findByText('Not this time.');

  phone.google.answerWith('good');
  await app.tap('Continue with Google');
  await app.screen.findByText(SESSION.user.displayName);
  expect(await loadToken()).toBe(SESSION.token);
});
