import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { HOST, PORTS } from '../addresses.js';
import { openWindowNow } from '../seed/windows.js';

const OWN_PAGES = [HOST, 'localhost'].map((host) => `http://${host}:${PORTS.web}`);

/** What the dev page asks of the launcher: the city, the shared clock, a multiplier window. */
export async function startControl({ db, clock, world }) {
  const runId = randomUUID();
  const requests = {
    '/world': () => ({ ...world, runId, lead: clock.leadBy(0) }),
    '/clock': ({ lead }) => ({ lead: clock.leadBy(lead) }),
    '/window': ({ factor }) => openWindowNow(db, world.city, factor, clock.now()),
  };

  const server = createServer(async (request, reply) => {
    const { origin = OWN_PAGES[0] } = request.headers;
    if (!OWN_PAGES.includes(origin) || !requests[request.url]) return reply.writeHead(404).end();
    reply.setHeader('access-control-allow-origin', origin);
    try {
      reply.end(JSON.stringify(await requests[request.url](await json(request))));
    } catch (error) {
      reply.writeHead(500).end(JSON.stringify({ error: error.message }));
    }
  });
  await once(server.listen(PORTS.control, HOST), 'listening');
}
