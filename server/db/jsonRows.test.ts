import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { openTestEngine } from '../testing/testDatabase';
import { JsonList, jsonRow, stringifyReply } from './jsonRows';
import { queryBuilder } from './queryBuilder';

const engine = await openTestEngine();
afterAll(() => engine.close());

test('a row reads the same as JSON as it does through the value parsers', async () => {
  const columns = ['seen_at', 'ended_at', 'born', 'weight', 'note'];
  const moments = fc.date({ min: new Date('1800-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });
  const note = 'Zoë said "no" \\ \n 😀';
  const whole = [new Date('2027-01-05T03:46:37Z'), new Date('2027-01-05T03:46:37.100Z')];

  for (const moment of [...whole, ...fc.sample(moments, { seed: 1, numRuns: 50 })]) {
    const seen_at = moment.toISOString();
    const { rows } = await engine.transaction((connection) =>
      sql<{ json: string }>`
        select *, ${sql.raw(jsonRow(columns))} as json from (
          values (${seen_at}::timestamptz(3), null::timestamptz, date '1961-03-04', 72.50, ${note}::text)
        ) given (${sql.raw(columns.join())})`.execute(
        queryBuilder((text, values) => connection.query(text, values)),
      ),
    );
    const expected = { seen_at, ended_at: null, born: '1961-03-04', weight: 72.5, note };
    expect(rows).toMatchObject([expected]);
    expect(new JsonList(rows).toJSON()).toEqual([expected]);
  }
});

test('a reply with JsonLists is written as JSON.stringify would write it', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), fc.string(), fc.jsonValue(), (rows, name, value) => {
      const items = new JsonList(rows.map((row) => ({ json: JSON.stringify(row) })));
      const reply = { [name]: value, items, absent: undefined, nested: { items } };
      expect(stringifyReply(reply)).toBe(JSON.stringify(reply));
    }),
    { seed: 1 },
  );
});
