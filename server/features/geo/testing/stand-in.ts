import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A local stand-in for a hosted engine. `answer` gives its JSON, or throws for a 500. */
export async function startStandIn() {
  const engine = {
    url: '',
    requests: [],
    answer: _request => [],
    stop: () => {},
  };
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, engine.url);
    const body = await text(incoming);
    const request = {
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: body && JSON.parse(body),
    };
    engine.requests.push(request);
    try {
      response.end(JSON.stringify(await engine.answer(request)));
    } catch {
      response.writeHead(500).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  engine.url = `http://127.0.0.1:${server.address().port}`;
  engine.stop = () => server.close().closeAllConnections();
  return engine;
}
