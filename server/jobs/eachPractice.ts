import type { Platform } from '../platform';

/** Does a job's work for every practice. One that fails is logged, and does not hold up the rest. */
export async function forEachPractice(
  platform: Platform,
  work: (practice_id: string) => Promise<unknown>,
): Promise<void> {
  for (const practice_id of await platform.database.practiceIds()) {
    await work(practice_id).catch((err: unknown) =>
      platform.log.error({ err, practice_id }, 'scheduled work failed'),
    );
  }
}
