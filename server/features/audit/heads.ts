import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Platform } from '../../platform';
import type { ChainHead } from './chain';

// A chain with its end cut off is still a valid chain. Only a head kept elsewhere shows the loss.

const HEAD = /^([\da-f-]{36}):(\d{1,15}):(\S+)$/;

export function formatHead({ practice_id, seq, mac }: ChainHead): string {
  return `${practice_id}:${seq}:${mac}`;
}

export function parseHead(text: string): ChainHead | null {
  const [, practice_id, seq, mac] = HEAD.exec(text.trim()) ?? [];
  return practice_id && seq && mac ? { practice_id, seq: Number(seq), mac } : null;
}

export function headsDirectory({ settings }: Pick<Platform, 'settings'>): string {
  return join(settings.DATA_DIR, 'audit-heads');
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function readHeadFile(path: string): Promise<ChainHead | null> {
  return parseHead((await readFile(path, 'utf8').catch(unlessMissing)) ?? '');
}

/** Each practice's latest head, and every head that was found to have left its chain. */
export async function readHeads(directory: string): Promise<ChainHead[]> {
  const names = (await readdir(directory).catch(unlessMissing)) ?? [];
  const heads: ChainHead[] = [];
  for (const name of names.filter((file) => file.endsWith('.head'))) {
    const head = await readHeadFile(join(directory, name));
    if (head) heads.push(head);
  }
  return heads;
}

export function readHead(directory: string, practice_id: string): Promise<ChainHead | null> {
  return readHeadFile(join(directory, `${practice_id}.head`));
}

/** Replaces the file in one step, so that a crash leaves the old head or the new. */
export async function writeHead(directory: string, head: ChainHead, name = head.practice_id): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const draft = join(directory, `${randomUUID()}.draft`);
  await writeFile(draft, `${formatHead(head)}\n`, { mode: 0o600 });
  await rename(draft, join(directory, `${name}.head`));
}

/** Keeps a head that its chain no longer contains, out of the way of newer ones. */
export function keepLostHead(directory: string, head: ChainHead): Promise<void> {
  return writeHead(directory, head, `${head.practice_id}.lost-${head.seq}`);
}
