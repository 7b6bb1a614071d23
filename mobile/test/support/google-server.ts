import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { connectedApp, fitbitApp } from './google';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Serves those answers on loopback, with Google's host as the first part of the path. */
async function overHttp(answer) {
  const server = createServer(async (incoming, outgoing) => {
    const { method, headers } = incoming;
    const body = method === 'GET' ? undefined : await text(incoming);
    const reply = await answer(`https:/${incoming.url}`, { method, headers, body });
    outgoing.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${server.address().port}/`;
  return (url, request) => fetch(url.replace('https://', address), request);
}

export function fitbitAppOverHttp(options = {}) {
  return fitbitApp({ ...options, reach: overHttp });
}

export function connectedAppOverHttp(options = {}) {
  return connectedApp({ ...options, reach: overHttp });
}
