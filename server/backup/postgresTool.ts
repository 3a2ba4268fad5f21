import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { postgresBinDirs } from '../db/private/binaries';
import { OperatorError } from '../operatorError';

export interface RunningTool extends Pick<ChildProcessWithoutNullStreams, 'stdin' | 'stdout'> {
  /** Rejects with the first line of the tool's complaint; later lines can quote rows. */
  finished: Promise<void>;
}

export function runTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
  binSetting?: string,
): RunningTool {
  const program =
    postgresBinDirs(binSetting)
      .map((dir) => join(dir, tool))
      .find(existsSync) ?? tool;
  // Other users of the machine can read a command line, but not its environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';

  const child = spawn(program, [`--dbname=${url.href}`, '--no-password', '--enable-row-security', ...args], {
    env,
  });
  const finished = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], complaint]) => {
      if (exitCode !== 0) throw new OperatorError(`${tool} failed: ${complaint.split('\n')[0]}`);
    },
    () => {
      throw new OperatorError(
        `${tool} was not found. Install PostgreSQL's client programs, or set POSTGRES_BIN.`,
      );
    },
  );
  return { stdin: child.stdin, stdout: child.stdout, finished };
}
