import type { Tx } from './database';

export async function practiceTimeZone(tx: Tx): Promise<string> {
  return (await tx.db.selectFrom('practice').select('timezone').executeTakeFirstOrThrow()).timezone;
}
