// A backup is one line of JSON, then pg_dump's archive under AES-256-GCM, then the 16-byte tag.
// The tag also covers the first line.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import type { Keyring } from '../keys/keyring';
import { OperatorError } from '../operatorError';

const FORMAT = 'practice-platform backup';
const FORMAT_VERSION = 1;
const TAG_BYTES = 16;
const MAX_HEADER_BYTES = 1024;

const header = z.object({ format: z.literal(FORMAT), version: z.int(), key: z.string(), iv: z.hex() });

export async function writeSealed(keys: Keyring, content: Readable, path: string): Promise<void> {
  const iv = randomBytes(12);
  const facts = { format: FORMAT, version: FORMAT_VERSION, key: keys.currentId, iv: iv.toString('hex') };
  const line = Buffer.from(`${JSON.stringify({ ...facts, created_at: new Date().toISOString() })}\n`);
  const cipher = createCipheriv('aes-256-gcm', keys.secret('backup'), iv).setAAD(line);

  async function* framed(encrypted: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    yield line;
    yield* encrypted;
    yield cipher.getAuthTag();
  }
  await pipeline(content, cipher, framed, createWriteStream(path, { mode: 0o600, flush: true }));
}

function parseHeader(line: Buffer, path: string): z.infer<typeof header> {
  try {
    return header.parse(JSON.parse(line.toString()));
  } catch {
    throw new OperatorError(`${path} is not a backup made by this program.`);
  }
}

/** Streams the content. It rejects only at the end if the file was changed, so read it through before trusting it. */
export async function readSealed(keys: Keyring, path: string, destination: Writable): Promise<void> {
  const opening = await buffer(createReadStream(path, { end: MAX_HEADER_BYTES }));
  const line = opening.subarray(0, opening.indexOf('\n') + 1);
  const { version, key, iv } = parseHeader(line, path);
  if (version > FORMAT_VERSION)
    throw new OperatorError(`${path} was made by a newer release. Upgrade the program.`);
  if (!keys.has(key)) throw new OperatorError(`${path} needs key ${key}, which the key file lacks.`);

  const tagAt = (await stat(path)).size - TAG_BYTES;
  const decipher = createDecipheriv('aes-256-gcm', keys.secret('backup', key), Buffer.from(iv, 'hex')).setAAD(
    line,
  );
  decipher.setAuthTag(await buffer(createReadStream(path, { start: tagAt })));
  await pipeline(createReadStream(path, { start: line.length, end: tagAt - 1 }), decipher, destination);
}
