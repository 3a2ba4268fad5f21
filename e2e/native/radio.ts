import { once } from 'node:events';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { createServer } from 'node:tls';

export interface Radio {
  /** The server's HTTPS address, as the phone knows it. */
  url: string;
  setConnected: (connected: boolean) => void;
  close: () => void;
}

/** Puts TLS in front of the demo, since the apps accept nothing else, with a switch for airplane mode. */
export async function startRadio(
  demoUrl: string,
  certificate: { key: string; cert: string },
): Promise<Radio> {
  const sockets = new Set<Socket>();
  let connected = true;
  const server = createServer(certificate, (phone) => {
    if (!connected) return void phone.destroy();
    const demo = connect(Number(new URL(demoUrl).port), 'localhost');
    for (const [from, to] of [
      [phone, demo],
      [demo, phone],
    ] as [Socket, Socket][]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
      from.pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(next: boolean): void {
    connected = next;
    if (!next) for (const socket of sockets) socket.destroy();
  }
  return {
    url: `https://localhost:${(server.address() as AddressInfo).port}`,
    setConnected,
    close() {
      setConnected(false);
      server.close();
    },
  };
}
