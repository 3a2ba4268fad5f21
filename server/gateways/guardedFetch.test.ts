import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { guardedFetch, mayReach } from './guardedFetch';

const closed = { ALLOWED_PRIVATE_NETWORKS: [] };
const allowing = { ALLOWED_PRIVATE_NETWORKS: ['127.0.0.0/8'] };

let reached: string[] = [];
const standIn = createServer((request, response) => {
  reached.push(request.url);
  response.writeHead(request.url === '/moved' ? 302 : 200, { location: '/elsewhere' }).end();
}).listen(0, '127.0.0.1');
await once(standIn, 'listening');
const { port } = standIn.address();
beforeEach(() => void (reached = []));
afterAll(() => void standIn.close());

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'this machine, written %s, is refused',
  async (host) => {
    await expect(guardedFetch(closed, `http://${host}:${port}/`)).rejects.toMatchObject({
      code: 'address_refused',
    });
    expect(reached).toEqual([]);
  },
);

test('the operator can allow a network, and a redirect is still not followed', async () => {
  expect((await guardedFetch(allowing, `http://localhost:${port}/moved`)).status).toBe(302);
  expect(reached).toEqual(['/moved']);
});

// These only classify text; nothing is connected to.
test.each([
  '10.1.2.3',
  '192.168.0.1',
  '169.254.0.1',
  '100.64.0.1',
  '0.0.0.0',
  'fd00::1',
  'fe80::1',
  '::ffff:10.0.0.1',
])('%s counts as private', (address) => expect(mayReach(allowing, address)).toBe(false));
