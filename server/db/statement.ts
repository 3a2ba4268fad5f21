import { sql, type RawBuilder } from 'kysely';
import type { Actor } from './actor';
import type { Tx } from './database';
import { queryBuilder } from './queryBuilder';

/** A statement's parameters by name, as they stand in its SQL. */
export type Slots<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

export type Statement<Values, Row> = (tx: Tx<Actor>, values: Values) => Promise<Row[]>;

class Slot {
  constructor(readonly name: PropertyKey) {}
}

const SLOTS = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });
const COMPILER = queryBuilder(() => Promise.reject(new Error('This builder only compiles')));

/** SQL that is built once, for a path so busy that building it for each call would show. Undefined values are null. */
export function statement<Values, Row>(
  build: (slots: Slots<Values>) => RawBuilder<unknown>,
): Statement<Values, Row> {
  const { sql: text, parameters } = build(SLOTS as Slots<Values>).compile(COMPILER);
  return async (tx, values) => {
    const filled = parameters.map((each) =>
      each instanceof Slot ? (values[each.name as keyof Values] ?? null) : each,
    );
    return (await tx.query(text, filled)).rows as Row[];
  };
}
