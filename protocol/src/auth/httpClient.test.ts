import { once } from 'node:events';
import { createServer } from 'node:http';
import { HttpClient } from './httpClient';

let server;

async function createClient(status, body) {
  server = createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return new HttpClient(`http://127.0.0.1:${server.address().port}`);
}

const request = { method: 'GET', path: '/account' };

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("a refusal carries the relay's code, message and status", async () => {
  const client = await createClient(401, '{"code":"invalid_token","message":"Sign in again."}');

  await expect(client.sendRequest(request)).rejects.toMatchObject({
    code: 'invalid_token',
    message: 'Sign in again.',
    status: 401,
  });
});

test("a proxy's 401 is a network error, not a refusal", async () => {
  const client = await createClient(401, '<h1>Log in to the hotel network</h1>');

  await expect(client.sendRequest(request)).rejects.toMatchObject({
    code: 'network_error',
    status: null,
  });
});

test('a closed port is a network error', async () => {
  const client = await createClient(200, '');
  await once(server.close(), 'close');

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code: 'network_error' });
});

test('a relay without TLS is reached directly, whatever HTTP_PROXY says', async () => {
  const client = await createClient(200, '{}');
  const requestUrls = [];
  server.on('request', ({ url }) => requestUrls.push(url));
  const environment = jest.replaceProperty(process, 'env', {
    HTTP_PROXY: `http://127.0.0.1:${server.address().port}`,
  });

  await client.sendRequest(request).finally(() => environment.restore());

  // A request to a proxy would hold the absolute URL.
  expect(requestUrls).toEqual(['/account']);
});
