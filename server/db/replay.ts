import { conflict, type AppError } from '../../src/models/common/errors';

export function idInUse(): AppError {
  return conflict('id_in_use', 'This id already belongs to a different record');
}

/** The record that a retried call made the first time. The same id with other fields is refused. */
export function replayOf<Row extends object>(earlier: Row, fields: Partial<Row>): Row {
  const differs = Object.entries(fields).some(
    ([name, value]) => earlier[name as keyof Row] !== (value ?? null),
  );
  if (differs) throw idInUse();
  return earlier;
}
