import type { Topic } from '../../src/interfaces/contract/endpoint';
import type { Tx } from '../db/database';
import { defineSignal, publish } from './signals';

export const topicsChanged = defineSignal<Topic[]>('changed');

/** Makes every screen in the practice fetch these topics again, once the transaction commits. */
export function announce(tx: Tx, ...topics: Topic[]): Promise<void> {
  return publish(tx, topicsChanged, topics);
}
