import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message and fields may quote patient data, so only its kind and its frames are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { type: error.name, code, constraint, frames: frames?.map((line) => line.trim()) };
}

/** JSON lines. Always pass a fixed message: pino would otherwise use the error's own. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      serializers: {
        err: describeError,
        // An address can hold search text, so Fastify's own lines get the route's pattern.
        req: (request: { method: string; routeOptions?: { url?: string } }) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
    },
    destination,
  );
}
