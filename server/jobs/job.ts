import type { Queue } from 'pg-boss';

/** A kind of background work. Its data holds ids only, never patient data. */
export interface Job<Data extends object> {
  readonly name: string;
  readonly options: Omit<Queue, 'name'>;
  /** Never set; it carries the type of the job's data. */
  readonly data?: Data;
}

export function defineJob<Data extends object>(name: string, options: Job<Data>['options'] = {}): Job<Data> {
  return { name, options };
}
