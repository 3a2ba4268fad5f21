import { generateKeyPairSync, randomBytes } from 'node:crypto';
import {
  chownSync,
  statSync,
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import * as z from 'zod';
import { OperatorError } from '../operatorError';

const keyGeneration = z.object({
  id: z.string(),
  created_at: z.string(),
  /** The root from which the encryption, token and audit keys are derived. */
  secret: z.base64(),
  /** Signs prescriptions: ECDSA P-256, as PKCS #8. */
  signing_key: z.string(),
});
export type KeyGeneration = z.infer<typeof keyGeneration>;

const keyFile = z.object({ format: z.literal(1), generations: z.array(keyGeneration).min(1) });

function newGeneration(): KeyGeneration {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    id: randomBytes(4).toString('hex'),
    created_at: new Date().toISOString(),
    secret: randomBytes(32).toString('base64'),
    signing_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

/** Oldest first. */
export function readKeyFile(path: string): KeyGeneration[] {
  try {
    return keyFile.parse(JSON.parse(readFileSync(path, 'utf8'))).generations;
  } catch {
    throw new OperatorError(`The key file ${path} cannot be read. Put your copy of it back.`);
  }
}

function writeDraft(path: string, generations: KeyGeneration[]): string {
  const draft = `${path}.${randomBytes(4).toString('hex')}`;
  writeFileSync(draft, JSON.stringify({ format: 1, generations }, null, 2), { mode: 0o600, flush: true });
  return draft;
}

/** Returns the new generation's id. */
export function addGeneration(path: string): string {
  const generation = newGeneration();
  const draft = writeDraft(path, [...readKeyFile(path), generation]);
  // Root may be rotating the keys of a server that runs as another user.
  const { uid, gid } = statSync(path);
  chownSync(draft, uid, gid);
  renameSync(draft, path);
  return generation.id;
}

/** Of several processes that start together, the first to link its file decides the keys. */
export function ensureKeyFile(path: string): void {
  if (existsSync(path)) return;
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const draft = writeDraft(path, [newGeneration()]);
  try {
    linkSync(draft, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draft);
  }
}
