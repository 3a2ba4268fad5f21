import type { Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { ClientEvents, ServerEvents } from '../../src/interfaces/contract/events';
import type { Caller } from './caller';

export interface Listener {
  socket: Socket<ServerEvents, ClientEvents>;
  /** The first argument of each event of this name so far. */
  heard<Name extends keyof ServerEvents>(name: Name): Parameters<ServerEvents[Name]>[0][];
}

/** A socket that records what it is sent, and closes with the test. */
export async function listenAs(caller: Caller): Promise<Listener> {
  const socket = await caller.connect();
  const events: [string, never][] = [];
  socket.onAny((name: string, payload: unknown) => events.push([name, payload as never]));
  onTestFinished(() => void socket.close());
  return {
    socket,
    heard: (wanted) => events.filter(([name]) => name === wanted).map(([, payload]) => payload),
  };
}
