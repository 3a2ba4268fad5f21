import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Endpoint, ParsedInputOf, ReplyOf } from '../../src/interfaces/contract/endpoint';
import type { UserActor } from '../db/actor';
import type { UserTx } from '../db/database';
import type { WithJsonLists } from '../db/jsonRows';
import type { Platform } from '../platform';

/** A request that has passed the endpoint's access rule and schemas. */
export interface Call {
  platform: Platform;
  actor: UserActor | null;
  request: FastifyRequest;
  reply: FastifyReply;
  params: unknown;
  query: unknown;
  body: unknown;
}

export interface Route {
  readonly endpoint: Endpoint;
  handle(call: Call): Promise<unknown>;
}

type Context<E extends Endpoint> = ParsedInputOf<E> &
  Pick<Call, 'platform' | 'request' | 'reply'> & { actor: E['access'] extends 'public' ? null : UserActor };

type Answer<E extends Endpoint> = E extends { download: string }
  ? string | Buffer | NodeJS.ReadableStream
  : E extends { reply: object }
    ? ReplyOf<E> | WithJsonLists<ReplyOf<E>>
    : void;

/** Handles a signed-in call in one transaction, as the caller. */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: (context: Context<E> & { tx: UserTx }) => Promise<Answer<E>>,
): Route {
  if (endpoint.access === 'public') throw new Error(`${endpoint.path} has no caller; use manualRoute`);
  return {
    endpoint,
    handle: (call) =>
      call.platform.database.withActor(call.actor as UserActor, (tx) =>
        handler({ ...(call as unknown as Context<E>), tx }),
      ),
  };
}

/** For a handler whose first act is to open a transaction as the caller, which is what checks the account. */
export function transactingRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: Context<E>) => Promise<Answer<E>>,
): Route {
  return { endpoint, handle: (call) => handler(call as unknown as Context<E>) };
}

/** For a handler that opens its own transactions: it is public, or it waits on a gateway, a hash or a file. */
export function manualRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: Context<E>) => Promise<Answer<E>>,
): Route {
  return {
    endpoint,
    async handle(call) {
      // The handler may do work before its first transaction, which is what checks the account.
      if (call.actor)
        await call.platform.database.withActor(call.actor, (tx) => tx.finish(Promise.resolve()));
      return handler(call as unknown as Context<E>);
    },
  };
}
