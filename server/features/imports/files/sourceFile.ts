import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { formatNumber } from '../../../../src/models/common/formats';
import { isClutter } from '../../../../src/models/imports/fileChoice';
import { formatBytes, IMPORT_LIMITS } from '../../../../src/models/imports/limits';
import { Unreadable } from '../records/record';

/** A file on disk, in the database or in a zip. It can be read more than once. */
export interface SourceFile {
  name: string;
  size: number;
  /** The bytes from `start` up to `end`. A zip's entries can only be read from their beginning. */
  open(start?: number, end?: number): Promise<Readable>;
}

export function memoryFile(name: string, content: Buffer | string): SourceFile {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(content);
  return {
    name,
    size: bytes.length,
    open: (start, end) => Promise.resolve(Readable.from([bytes.subarray(start, end)], { objectMode: false })),
  };
}

export function tooManyFiles(): Unreadable {
  return new Unreadable(`An import can have at most ${formatNumber(IMPORT_LIMITS.files)} files`);
}

/** The files at some paths, with those in their folders. */
export async function filesAt(paths: readonly string[]): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  async function visit(path: string, name: string, depth: number): Promise<void> {
    const entry = await stat(path).catch((error: NodeJS.ErrnoException) => {
      throw new Unreadable(
        `${path}: ${error.code === 'ENOENT' ? 'no such file or folder' : 'cannot be opened'}`,
      );
    });
    if (entry.isDirectory()) {
      if (depth >= IMPORT_LIMITS.folderDepth)
        throw new Unreadable(`${path}: folders can be nested at most ${IMPORT_LIMITS.folderDepth} deep`);
      for (const child of (await readdir(path)).sort())
        if (!isClutter(child)) await visit(join(path, child), `${name}/${child}`, depth + 1);
    } else if (entry.isFile()) {
      const open: SourceFile['open'] = (start, end) =>
        Promise.resolve(createReadStream(path, { start, end: end && end - 1 }));
      if (files.push({ name, size: entry.size, open }) > IMPORT_LIMITS.files) throw tooManyFiles();
    } else if (depth === 0) throw new Unreadable(`${path}: not a file or a folder`);
  }
  for (const path of paths) await visit(path, basename(path), 0);
  return files;
}

export async function readWhole(file: SourceFile, limit: number, what: string): Promise<Buffer> {
  if (file.size > limit)
    throw new Unreadable(
      `It is ${formatBytes(file.size)}, and the limit for ${what} is ${formatBytes(limit)}`,
    );
  return buffer(await file.open());
}

export async function readHead(file: SourceFile, length: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of await file.open()) {
    chunks.push(chunk as Buffer);
    if ((size += (chunk as Buffer).length) >= length) break;
  }
  return Buffer.concat(chunks).subarray(0, length);
}
