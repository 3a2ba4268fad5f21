import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server, type Socket } from 'socket.io';
import type { ClientEvents, Refusal, ServerEvents } from '../../src/interfaces/contract/events';
import type { UserActor } from '../db/actor';
import type { Database } from '../db/database';
import { verifyAccessToken, type Bearer } from '../http/accessTokens';
import { toAppError } from '../http/errors';
import { NATIVE_ORIGINS } from '../http/origins';
import type { Keyring } from '../keys/keyring';
import type { Settings } from '../settings';
import { topicsChanged } from './announce';
import { accessEnded } from './disconnect';
import { practiceRoom, sessionRoom, userRoom } from './rooms';
import type { Signals } from './signals';

// Far above the longest message, so that an overlong one gets a refusal and not a closed socket.
const MAX_PACKET_BYTES = 128 * 1024;

type UserSocket = Socket<ClientEvents, ServerEvents, Record<string, never>, Bearer>;

/** Gets an event's payload unchecked. What it returns or throws becomes the acknowledgement. */
type EventHandler = (actor: UserActor, payload: unknown) => Promise<object | void>;

/** This process's sockets. News from other processes arrives as signals. */
export interface Sockets {
  readonly io: Server<ClientEvents, ServerEvents, Record<string, never>, Bearer>;
  handle(event: keyof ClientEvents, handler: EventHandler): void;
}

interface Needs {
  settings: Settings;
  database: Database;
  keys: Keyring;
  signals: Signals;
  log: Logger;
}

export function createSockets({ settings, database, keys, signals, log }: Needs): Sockets {
  const io: Sockets['io'] = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    cors: { origin: NATIVE_ORIGINS },
  });
  const handlers = new Map<unknown, EventHandler>();
  const limiter = new RateLimiterMemory({ points: settings.REQUESTS_PER_MINUTE, duration: 60 });

  /** Connections and events count against one allowance per person, however many sockets they open. */
  async function spendAllowance({ user_id }: UserActor): Promise<void> {
    await limiter.consume(user_id).catch(() => {
      throw toAppError({ statusCode: 429 });
    });
  }

  function refusalOf(err: unknown): Refusal {
    const refusal = toAppError(err);
    if (refusal.status === 500) log.error({ err }, 'socket event failed');
    return { status: refusal.status, ...refusal.toBody() };
  }

  const confirmAccess = (actor: UserActor): Promise<void> =>
    database.withActor(actor, () => Promise.resolve());
  const recheck = (socket: UserSocket): Promise<unknown> =>
    confirmAccess(socket.data.actor).catch(() => socket.disconnect(true));

  // A revocation that is announced between a socket's check and its joining the rooms finds no socket.
  let revocations = 0;
  const revocationsAtCheck = new WeakMap<UserSocket, number>();

  async function authenticate(socket: UserSocket): Promise<void> {
    socket.data = await verifyAccessToken(keys, String(socket.handshake.auth.token));
    await spendAllowance(socket.data.actor);
    revocationsAtCheck.set(socket, revocations);
    await confirmAccess(socket.data.actor);
  }

  async function answer(actor: UserActor, event: unknown, payload: unknown): Promise<object> {
    try {
      await spendAllowance(actor);
      const handler = handlers.get(event);
      if (!handler) throw toAppError({ statusCode: 400 });
      return { ok: true, ...(await handler(actor, payload)) };
    } catch (error) {
      return { ok: false, error: refusalOf(error) };
    }
  }

  io.use((socket, next) => {
    authenticate(socket).then(
      () => next(),
      (error: unknown) => {
        const data = refusalOf(error);
        next(Object.assign(new Error(data.message), { data }));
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
    if (revocationsAtCheck.get(socket) !== revocations) void recheck(socket);
    const expiry = setTimeout(() => socket.disconnect(true), expiresAt - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));

    // One event at a time, so that messages sent in a burst keep their order.
    let previous = Promise.resolve();
    socket.onAny((event: unknown, ...given: unknown[]) => {
      const acknowledge = given.at(-1);
      previous = previous.then(async () => {
        const result = await answer(actor, event, given[0]);
        if (typeof acknowledge === 'function') (acknowledge as (result: object) => void)(result);
      });
    });
  });

  signals.on(topicsChanged, (change, practice_id) =>
    io.to(practiceRoom(practice_id)).emit('changed', change),
  );
  signals.on(accessEnded, (target) => {
    revocations += 1;
    io.in('user_id' in target ? userRoom(target.user_id) : sessionRoom(target.session_id)).disconnectSockets(
      true,
    );
  });
  signals.onResume(async () => {
    io.emit('resync');
    // A revocation may have been among the lost signals.
    for (const socket of io.sockets.sockets.values()) await recheck(socket);
  });

  return { io, handle: (event, handler) => void handlers.set(event, handler) };
}
