import { once } from 'node:events';
import { createServer, request } from 'node:http';

/**
 * A host of the test's own in front of the app's server. It notes what it `sent`, drops every request while `isDown`,
 * and answers itself where `instead(path)` gives a text, or 404.
 */
export async function startHost(appUrl) {
  const host = { sent: [], isDown: false, instead: () => undefined };
  const server = createServer(async (asked, answer) => {
    if (host.isDown) return asked.socket.destroy();
    const own = await host.instead(asked.url);
    if (own === 404) return answer.writeHead(404).end();
    if (own)
      return answer
        .writeHead(200, { 'content-type': /\.js/.test(asked.url) ? 'text/javascript' : 'text/html' })
        .end(own);
    return request(appUrl + asked.url, { headers: asked.headers }, (reply) => {
      if (reply.statusCode === 200) host.sent.push({ path: asked.url, bytes: Number(reply.headers['content-length']) });
      reply.pipe(answer.writeHead(reply.statusCode, reply.headers));
    })
      .on('error', () => answer.destroy())
      .end();
  }).listen(0, 'localhost');
  await once(server, 'listening');
  return Object.assign(host, {
    origin: `http://localhost:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
