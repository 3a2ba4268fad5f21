import type { Topic } from './endpoint';

export interface ServerEvents {
  /** Someone changed these topics; fetch them again. */
  changed: (change: { topics: Topic[] }) => void;
  /** Events were lost; fetch everything again. */
  resync: () => void;
  'approvals:count': (count: number) => void;
}

export type ClientEvents = Record<string, never>;
