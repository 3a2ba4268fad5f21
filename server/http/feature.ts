import type { Worker } from '../jobs/worker';
import type { Platform } from '../platform';
import type { Route } from './route';

export type Stop = () => unknown;

export interface Feature {
  readonly routes: readonly Route[];
  readonly workers?: readonly Worker[];
  /** Runs once the server listens. It may return what undoes it at shutdown. */
  start?(platform: Platform): Stop | void | Promise<Stop | void>;
}
