import { Server, type Socket } from 'socket.io';
import type { ClientEvents, ServerEvents } from '../../src/interfaces/contract/events';
import type { UserActor } from '../db/actor';
import type { Database } from '../db/database';
import { verifyAccessToken } from '../http/accessTokens';
import { toAppError } from '../http/errors';
import { NATIVE_ORIGINS } from '../http/origins';
import type { Keyring } from '../keys/keyring';
import { topicsChanged } from './announce';
import { accessEnded } from './disconnect';
import { practiceRoom, sessionRoom, userRoom } from './rooms';
import type { Signals } from './signals';

const MAX_PACKET_BYTES = 32 * 1024;

interface SocketData {
  actor: UserActor;
  expiresAt: number;
}

export type UserSocket = Socket<ClientEvents, ServerEvents, Record<string, never>, SocketData>;

/** This process's sockets. News from other processes arrives as signals. */
export interface Sockets {
  readonly io: Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;
}

export function createSockets(database: Database, keys: Keyring, signals: Signals): Sockets {
  const io: Sockets['io'] = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    cors: { origin: NATIVE_ORIGINS },
  });
  const confirmAccess = (actor: UserActor): Promise<void> =>
    database.withActor(actor, () => Promise.resolve());

  async function authenticate(socket: UserSocket): Promise<void> {
    socket.data = await verifyAccessToken(keys, String(socket.handshake.auth.token));
    await confirmAccess(socket.data.actor);
  }

  io.use((socket, next) => {
    authenticate(socket).then(
      () => next(),
      (error: unknown) => {
        const refusal = toAppError(error);
        next(
          Object.assign(new Error(refusal.message), { data: { status: refusal.status, code: refusal.code } }),
        );
      },
    );
  });

  io.on('connection', (socket) => {
    const { actor, expiresAt } = socket.data;
    void socket.join([
      practiceRoom(actor.practice_id),
      userRoom(actor.user_id),
      sessionRoom(actor.session_id),
    ]);
    const expiry = setTimeout(() => socket.disconnect(true), expiresAt - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
  });

  signals.on(topicsChanged, (topics, practice_id) =>
    io.to(practiceRoom(practice_id)).emit('changed', { topics }),
  );
  signals.on(accessEnded, (target) =>
    io
      .in('user_id' in target ? userRoom(target.user_id) : sessionRoom(target.session_id))
      .disconnectSockets(true),
  );
  signals.onResume(async () => {
    io.emit('resync');
    // A revocation may have been among the lost signals.
    for (const socket of io.sockets.sockets.values()) {
      await confirmAccess(socket.data.actor).catch(() => socket.disconnect(true));
    }
  });

  return { io };
}
