// Plain JavaScript, because a process loads this file as it is. It answers each
// request as Valhalla's HTTP service would.
import { Actor } from '@valhallajs/valhallajs';

const actor = new Actor(process.argv[2]);

process.on('message', async ({ action, request }) => {
  const answering =
    action === 'locate' ? actor.locate(request) : actor.matrix(request);
  const reply = await answering.then(
    answer => ({ answer }),
    ({ code }) => ({ failure: { code } }),
  );
  if (process.connected) {
    process.send(reply);
  }
});
