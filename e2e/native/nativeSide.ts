/** A plugin's methods, as its native half answers them. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each method declares its own options.
export type NativePlugin = Record<string, (options: any) => unknown>;

/** A refusal that the real plugin also makes. Any other error thrown by a stand-in fails the test. */
export class Rejection extends Error {
  constructor(
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}
