/**
 * SQL for a row of `columns` as JSON text, for a JsonList. Columns that end in `_at` are instants, and are
 * written as the value parsers would write them. A zone given by name would be looked up for each value.
 */
export function jsonRow(columns: readonly string[]): string {
  const values = columns.map((column) =>
    column.endsWith('_at')
      ? `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column.split('.').at(-1)}`
      : column,
  );
  return `(select row_to_json(fields)::text from (select ${values.join(', ')}) fields)`;
}

/**
 * Rows that PostgreSQL has written as JSON, which go into a reply as they are. Decoding every
 * field only to encode it again was most of Node's work on a long list.
 */
export class JsonList<Row> {
  readonly text: string;
  readonly length: number;

  constructor(rows: readonly { json: string }[]) {
    this.length = rows.length;
    this.text = `[${rows.map(({ json }) => json).join()}]`;
  }

  toJSON(): Row[] {
    return JSON.parse(this.text) as Row[];
  }
}

/** A reply whose own lists may be JsonLists. */
export type WithJsonLists<Reply> = {
  [Field in keyof Reply]: Reply[Field] | (Reply[Field] extends (infer Row)[] ? JsonList<Row> : never);
};

/** The same text as JSON.stringify gives, without parsing the reply's own JsonLists. */
export function stringifyReply(reply: object): string {
  const fields = Object.entries(reply).filter(([, value]) => value !== undefined);
  if (!fields.some(([, value]) => value instanceof JsonList)) return JSON.stringify(reply);
  const members = fields.map(
    ([name, value]) =>
      `${JSON.stringify(name)}:${value instanceof JsonList ? value.text : JSON.stringify(value)}`,
  );
  return `{${members.join()}}`;
}
