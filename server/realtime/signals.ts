import { sql, type Expression } from 'kysely';
import type { Logger } from 'pino';
import type { Tx } from '../db/database';
import type { Engine } from '../db/engine';
import { statement } from '../db/statement';
import { texts } from '../db/values';

const CHANNEL = 'practice_signal';

/** News for every server process. Any database login can read it, so it holds ids and never text. */
export interface Signal<Ids> {
  readonly name: string;
  /** Never set; it carries the type of the ids. */
  readonly ids?: Ids;
}

export function defineSignal<Ids>(name: string): Signal<Ids> {
  return { name };
}

const NOTIFY = statement<{ payloads: string[] }, never>(
  ({ payloads }) => sql`select pg_notify(${CHANNEL}, payload) from unnest(${texts(payloads)}) payload`,
);

/** Every process, this one included, hears the signal when the transaction commits: once for each of `news`. */
export async function publish<Ids>(tx: Tx, signal: Signal<Ids>, ...news: Ids[]): Promise<void> {
  const payloads = news.map((ids) => JSON.stringify([signal.name, tx.practice_id, ids]));
  await NOTIFY(tx, { payloads });
}

/** The same, for ids that the database works out as JSON, which spares a round trip to read them. */
export async function publishFrom<Ids>(tx: Tx, signal: Signal<Ids>, ids: Expression<Ids>): Promise<void> {
  const payload = sql`json_build_array(${signal.name}::text, ${tx.practice_id}::text, ${ids})::text`;
  await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(tx.db);
}

type Listener<Ids> = (ids: Ids, practice_id: string) => unknown;

export interface Signals {
  on<Ids>(signal: Signal<Ids>, listener: Listener<Ids>): void;
  /** Runs when the database is back after an outage, during which signals were lost. */
  onResume(listener: () => unknown): void;
}

export async function listenForSignals(engine: Engine, log: Logger): Promise<Signals> {
  const listeners = new Map<string, Listener<never>[]>();
  const resumeListeners: (() => unknown)[] = [];
  const guard = (run: () => unknown): void => {
    Promise.resolve()
      .then(run)
      .catch((err: unknown) => log.warn({ err }, 'signal handler failed'));
  };

  await engine.listen(
    CHANNEL,
    (payload) =>
      guard(() => {
        const [name, practice_id, ids] = JSON.parse(payload) as [string, string, never];
        for (const listener of listeners.get(name) ?? []) guard(() => listener(ids, practice_id));
      }),
    () => resumeListeners.forEach(guard),
  );

  return {
    on: (signal, listener) =>
      void listeners.set(signal.name, [...(listeners.get(signal.name) ?? []), listener]),
    onResume: (listener) => void resumeListeners.push(listener),
  };
}
