import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DRAIN_MS } from './startServer';
import { startTestServer } from './testing/server';

const BODY = JSON.stringify({ email: 'nobody@harbor.example', password: 'not the password' });

/** A kept-alive request whose body has yet to be sent. */
async function requestUnderWay(url: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write(
    'POST /api/auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n' +
      `Content-Length: ${BODY.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await once(socket, 'data');
  return { finish: () => socket.write(BODY), heardUntilClosed: text(socket) };
}

test('a stop answers a request that is under way and hangs up, and later gives up on one that stalls', async () => {
  const server = await startTestServer();
  const [finishing, stalled] = [await requestUnderWay(server.url), await requestUnderWay(server.url)];
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const closing = server.close();
  const [giveUp] = await vi.waitUntil(() => timers.mock.calls.find(([, ms]) => ms === DRAIN_MS));

  finishing.finish();
  expect(await finishing.heardUntilClosed).toMatch(/^HTTP\/1.1 401 .*wrong_credentials/s);
  giveUp();
  expect(await stalled.heardUntilClosed).toBe('');
  await closing;
});
