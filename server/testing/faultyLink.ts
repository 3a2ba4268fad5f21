import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';

export const LINK_MODES = ['sound', 'slow', 'wrong', 'absent'] as const;
export type LinkMode = (typeof LINK_MODES)[number];

const SLOW_MS = 1500;
const NONSENSE = 'HTTP/1.1 200 OK\r\nContent-Length: 9\r\nConnection: close\r\n\r\n<oops>{"a';

export interface FaultyLink {
  port: number;
  /** Changes how it behaves, and drops the connections that are open. */
  become(mode: LinkMode): void;
  close(): void;
}

/** A loopback relay. `slow` and `wrong` deliver the request and spoil only the reply, which is the hard case. */
export async function startFaultyLink(target: () => NetConnectOpts): Promise<FaultyLink> {
  let mode: LinkMode = 'sound';
  const open = new Set<Socket>();

  const relay = createServer((near) => {
    if (mode === 'absent') return void near.destroy();
    const far = connect(target());
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ] as const) {
      open.add(socket);
      socket.on('error', () => other.destroy()).on('close', () => open.delete(socket));
    }
    near.pipe(far);
    if (mode === 'wrong') far.once('data', () => near.end(NONSENSE));
    else setTimeout(() => far.pipe(near), mode === 'slow' ? SLOW_MS : 0);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const dropAll = (): void => open.forEach((socket) => socket.destroy());
  return {
    port: (relay.address() as AddressInfo).port,
    become(next) {
      mode = next;
      dropAll();
    },
    close() {
      dropAll();
      relay.close();
    },
  };
}
