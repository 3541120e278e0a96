import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveToken } from '../../services/token.service';
import { launchApp } from '../../testing/app';
import deviceState from '../../testing/device-state-0.1.0.json';
import { serveOnLoopback } from '../../testing/loopback';
import { phone } from '../../testing/phone';

// The fixture is what that release really stored. When this fails, teach the
// app to read the old form, and leave the fixture as it is.

const HOUR_AFTER_IT_WAS_STORED = Date.parse('2027-05-13T11:00:00-04:00');

const written = new Set();
const server = serveOnLoopback(({ method, url }, response) => {
  if (method === 'PUT') {
    written.add(url);
  }
  const error = { code: 'not_found', message: 'Not part of this test.' };
  return method === 'PUT' || url.startsWith('/health')
    ? response.writeHead(204).end()
    : response.writeHead(404).end(JSON.stringify({ error }));
});

test('the sign-in, draft and unsent writes of 0.1.0 survive an update', async () => {
  const realNow = Date.now;
  const shiftMs = HOUR_AFTER_IT_WAS_STORED - realNow();
  Date.now = () => realNow() + shiftMs;
  phone.network.connectTo(`http://${server.host()}`);
  await saveToken('sample-token');
  for (const [key, value] of Object.entries(deviceState)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }

  const app = await launchApp();
  await app.tap('Post', 'tab');
  expect(await app.screen.findByText('Garage clear-out')).toBeDefined();
  await app.waitFor(() =>
    expect([...written].sort()).toEqual([
      '/favorites',
      '/follows',
      '/opened',
      '/visits',
    ]),
  );
  expect(require('../chat/messages').outgoingMessages.get()).toEqual([
    expect.not.objectContaining({ failure: expect.anything() }),
  ]);
});
