import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../settings';

// `npm test` builds first and sets CI; the package check names an installed copy. Otherwise it runs from source.
const BUILT = process.env.INSTALLED_COMMAND ?? (process.env.CI && 'dist/cli.js');
export const COMMAND = BUILT ? [BUILT] : ['--import', 'tsx', 'server/cli/main.ts'];

export interface RunningCommand {
  child: ChildProcess;
  /** Everything printed so far, on either stream. */
  output(): string;
  /** Resolves with the first match in the output, or rejects if the command ends without one. */
  prints(pattern: RegExp): Promise<RegExpExecArray>;
  exited: Promise<number | null>;
}

/** Starts `practice-platform` with only the given settings, and no way to reach the real NPI registry. */
export function startCommand(
  args: string[],
  settings: Environment,
  nodeFlags: string[] = [],
): RunningCommand {
  const { PATH, POSTGRES_BIN } = process.env;
  const env = { PATH, POSTGRES_BIN, PORT: '0', NPPES_URL: 'http://127.0.0.1:9', ...settings };
  const child = spawn(process.execPath, [...nodeFlags, ...COMMAND, ...args], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  return {
    child,
    exited,
    output: () => output,
    prints: (pattern) =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const match = pattern.exec(output);
          if (!match) return;
          child.stdout.off('data', look);
          resolve(match);
        };
        child.stdout.on('data', look);
        look();
        void exited.then(() =>
          reject(new Error(`The command ended without printing ${pattern}:\n${output}`)),
        );
      }),
  };
}

export async function runCommand(
  args: string[],
  settings: Environment,
): Promise<{ code: number | null; output: string }> {
  const command = startCommand(args, settings);
  return { code: await command.exited, output: command.output() };
}

export async function startServe(settings: Environment): Promise<RunningCommand & { url: string }> {
  const command = startCommand(['serve'], settings);
  const [, url = ''] = await command.prints(/is ready at (\S+)\n/);
  return { ...command, url };
}
