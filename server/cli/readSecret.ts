import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Takes lines until Ctrl-D, so that the rest of a pasted key never reaches the shell. */
async function typed(name: string): Promise<string> {
  // A terminal interface with no output echoes nothing.
  const terminal = createInterface({ input: process.stdin, terminal: true });
  terminal.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
  process.stderr.write(`Type or paste ${name}, which is not shown. Then press Enter and Ctrl-D.\n`);
  const lines: string[] = [];
  for await (const line of terminal) lines.push(line);
  return lines.join('\n');
}

/** From a file, a pipe or the keyboard; never an argument, which other users and the shell's history can see. */
export async function readSecret(name: string, file?: string): Promise<string> {
  if (file) return (await readFile(file, 'utf8')).trim();
  return (await (process.stdin.isTTY ? typed(name) : text(process.stdin))).trim();
}
