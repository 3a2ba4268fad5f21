import { isAscii, isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { textDecoder } from './decode';
import type { SourceFile } from './sourceFile';

/** The encoding that a file states, by a byte-order mark or an XML declaration. None is ever guessed. */
function statedEncoding(head: Buffer): string | undefined {
  const start = head.toString('latin1', 0, 200);
  if (start.startsWith('\xff\xfe') && !start.startsWith('\0\0', 2)) return 'utf-16le';
  if (start.startsWith('\xfe\xff')) return 'utf-16be';
  // Some systems write UTF-8 whatever they declare.
  if (isUtf8(head) && !isAscii(head)) return undefined;
  return /^<\?xml[^>]*encoding\s*=\s*["'](iso-8859-1|windows-1252)["']/i.exec(start)?.[1];
}

/** The file as UTF-8, which is all that the readers know. */
export function asUtf8(file: SourceFile, head: Buffer): SourceFile {
  const encoding = statedEncoding(head);
  if (!encoding) return file;
  async function* pieces(): AsyncGenerator<Buffer> {
    const decode = textDecoder(encoding);
    for await (const chunk of await file.open()) yield Buffer.from(decode(chunk as Buffer, true));
    yield Buffer.from(decode());
  }
  return { ...file, open: () => Promise.resolve(Readable.from(pieces(), { objectMode: false })) };
}
