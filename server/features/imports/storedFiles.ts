import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { AppError } from '../../../src/models/common/errors';
import { formatBytes, IMPORT_LIMITS, MB } from '../../../src/models/imports/limits';
import type { PlatformActor, UserActor } from '../../db/actor';
import type { Database, Tx } from '../../db/database';
import { NOW } from '../../db/values';
import type { SourceFile } from './files/sourceFile';

const CHUNK_BYTES = MB;
const PIECE_BYTES = CHUNK_BYTES / 16;

export function filesGone(): AppError {
  return new AppError(409, 'files_gone', 'The files are no longer on the server. Choose them again');
}

type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

async function* inChunks(source: Bytes): AsyncGenerator<Buffer> {
  let pieces: Uint8Array[] = [];
  let size = 0;
  for await (const piece of source) {
    pieces.push(piece);
    if ((size += piece.length) < CHUNK_BYTES) continue;
    let bytes = Buffer.concat(pieces);
    for (; bytes.length >= CHUNK_BYTES; bytes = bytes.subarray(CHUNK_BYTES))
      yield bytes.subarray(0, CHUNK_BYTES);
    [pieces, size] = [[bytes], bytes.length];
  }
  if (size > 0) yield Buffer.concat(pieces);
}

/** Keeps a file in the database as it arrives, in place of any of that name. One that breaks off is removed. */
export async function storeFile(
  database: Database,
  actor: UserActor | PlatformActor,
  { run_id, name }: { run_id: string; name: string },
  content: Bytes,
): Promise<{ id: string; name: string; size: number }> {
  const { practice_id } = actor;
  const id = crypto.randomUUID();
  const { used } = await database.withActor(actor, async ({ db }) => {
    await db.deleteFrom('import_file').where('run_id', '=', run_id).where('name', '=', name).execute();
    await db.insertInto('import_file').values({ id, practice_id, run_id, name }).execute();
    const total = sql<number>`coalesce(sum(size), 0)`.as('used');
    return db.selectFrom('import_file').select(total).where('run_id', '=', run_id).executeTakeFirstOrThrow();
  });

  let [size, position] = [0, 0];
  try {
    for await (const bytes of inChunks(content)) {
      if (used + (size += bytes.length) > IMPORT_LIMITS.totalBytes)
        throw new AppError(
          413,
          'too_large',
          `An import can be at most ${formatBytes(IMPORT_LIMITS.totalBytes)}`,
        );
      const chunk = { practice_id, file_id: id, position: position++, bytes };
      await database.withActor(actor, ({ db }) =>
        Promise.all([
          db.insertInto('import_chunk').values(chunk).execute(),
          db.updateTable('import_run').set({ updated_at: NOW }).where('id', '=', run_id).execute(),
        ]),
      );
    }
  } catch (error) {
    await database.withActor(actor, ({ db }) => db.deleteFrom('import_file').where('id', '=', id).execute());
    throw error;
  }
  await database.withActor(actor, ({ db }) =>
    db.updateTable('import_file').set({ size }).where('id', '=', id).execute(),
  );
  return { id, name, size };
}

export function filesOf(tx: Tx, run_id: string): Promise<{ id: string; name: string; size: number }[]> {
  return tx.db
    .selectFrom('import_file')
    .select(['id', 'name', 'size'])
    .where('run_id', '=', run_id)
    .where('size', 'is not', null)
    .$narrowType<{ size: number }>()
    .orderBy('created_at')
    .execute();
}

export async function dropFiles(tx: Tx, run_id: string): Promise<void> {
  await tx.db.deleteFrom('import_file').where('run_id', '=', run_id).execute();
}

export async function storedFiles(
  database: Database,
  actor: PlatformActor,
  run_id: string,
): Promise<SourceFile[]> {
  // A zip is read in many small pieces, most of them from the chunk before.
  const chunks = new LRUCache<string, Buffer, { file_id: string; position: number }>({
    max: 6,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { file_id, position } }) {
      // Left as bytes, they would travel as hex, which takes twice as long to decode.
      const { rows } = await database.withActor(actor, ({ db }) =>
        sql<{ base64: string }>`
          select encode(bytes, 'base64') as base64 from import_chunk
          where file_id = ${file_id} and position = ${position}`.execute(db),
      );
      const [chunk] = rows;
      if (!chunk) throw filesGone();
      return Buffer.from(chunk.base64, 'base64');
    },
  });

  const chunkAt = (file_id: string, position: number): Promise<Buffer> =>
    chunks.forceFetch(`${file_id} ${position}`, { context: { file_id, position } });

  async function* range(file_id: string, start: number, end: number): AsyncGenerator<Buffer> {
    for (let position = Math.floor(start / CHUNK_BYTES); position * CHUNK_BYTES < end; position++) {
      const bytes = await chunkAt(file_id, position);
      const offset = position * CHUNK_BYTES;
      // Fetched ahead. A failure is met when its turn comes.
      if (offset + CHUNK_BYTES < end) chunkAt(file_id, position + 1).catch(() => undefined);
      const wanted = bytes.subarray(Math.max(start - offset, 0), end - offset);
      // In small pieces, so that parsing one never holds up the server's other work for long.
      for (let at = 0; at < wanted.length; at += PIECE_BYTES) yield wanted.subarray(at, at + PIECE_BYTES);
    }
  }

  const files = await database.withActor(actor, (tx) => filesOf(tx, run_id));
  return files.map(({ id, name, size }) => ({
    name,
    size,
    open: (start = 0, end = size) =>
      Promise.resolve(Readable.from(range(id, start, Math.min(end, size)), { objectMode: false })),
  }));
}
