import { noop } from 'es-toolkit';
import type pg from 'pg';
import type { Connection, Result, TransactionOptions } from './engine';
import { sendBatch, statementOf, type Outcome, type BoundStatement } from './statementBatch';

interface Trip {
  statements: BoundStatement[];
  commits: boolean;
  outcome: Promise<Outcome>;
}

/**
 * The statements that are started in one turn of the event loop, or while others are under way, share a
 * round trip. A transaction that fits in one needs neither BEGIN nor COMMIT.
 */
export class PostgresTransaction implements Connection {
  private gathering: Trip | undefined;
  private previous: Promise<unknown> = Promise.resolve();
  private hasBegun = false;
  private committing: Promise<void> | undefined;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly options: TransactionOptions,
  ) {}

  private nextTrip(): Trip {
    if (this.gathering) return this.gathering;
    const outcome = this.previous
      .then(() => new Promise((resolve) => process.nextTick(resolve)))
      .then(() => this.send(trip));
    const trip: Trip = { statements: [], commits: false, outcome };
    this.previous = outcome;
    return (this.gathering = trip);
  }

  private async send(trip: Trip): Promise<Outcome> {
    if (this.gathering === trip) this.gathering = undefined;
    const { snapshot } = this.options;
    if (!this.hasBegun && trip.commits && !snapshot) return sendBatch(this.client, trip.statements);

    const opening = this.hasBegun
      ? []
      : [statementOf(snapshot ? 'begin isolation level repeatable read' : 'begin')];
    const closing = trip.commits ? [statementOf('commit')] : [];
    this.hasBegun = true;
    const { results, error } = await sendBatch(this.client, [...opening, ...trip.statements, ...closing]);
    return { results: results.slice(opening.length), error };
  }

  async query(text: string, values?: readonly unknown[]): Promise<Result> {
    const { statements, outcome } = this.nextTrip();
    const index = statements.push(statementOf(text, values)) - 1;
    const { results, error } = await outcome;
    return results[index] ?? Promise.reject(error as Error);
  }

  async script(text: string): Promise<void> {
    // Even an empty trip begins the transaction.
    const done = this.nextTrip().outcome.then(({ error }) =>
      error ? Promise.reject(error) : this.client.query(text),
    );
    this.gathering = undefined;
    this.previous = done.catch(noop);
    await done;
  }

  commitEarly(): void {
    if (this.committing) return;
    const trip = this.nextTrip();
    trip.commits = true;
    this.committing = trip.outcome.then(({ results, error }) => {
      if (error) throw error;
      // COMMIT after a failed statement answers ROLLBACK rather than failing.
      if (results.at(-1)?.command === 'ROLLBACK') throw new Error('The transaction was rolled back');
    });
    this.committing.catch(noop);
  }

  async commit(): Promise<void> {
    this.commitEarly();
    await this.committing;
  }

  /** Ends a transaction that failed. It rejects when the connection is no longer usable. */
  async abandon(): Promise<void> {
    await this.previous;
    // An error is reported before PostgreSQL says whether a transaction is still open.
    await this.client.query('');
    if (this.client.getTransactionStatus() !== 'I') await this.client.query('rollback');
  }
}
