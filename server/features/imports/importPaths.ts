import { importChoices, type ImportChoices, type ImportReport } from '../../../src/models/imports/importRun';
import { platformActor } from '../../db/actor';
import { OperatorError } from '../../operatorError';
import type { Platform } from '../../platform';
import { filesAt } from './files/sourceFile';
import { Unreadable } from './records/record';
import { failAttempt, runImport, type RunOptions } from './runImport';
import { beginAttempt, createRun } from './runs';

export interface PathOptions extends Pick<RunOptions, 'onProgress'> {
  choices?: Partial<ImportChoices>;
  /** Report what would change, and change nothing. */
  preview?: boolean;
}

/** Imports files and folders on this machine. The run's report shows on the Import screen like any other. */
export async function importPaths(
  platform: Platform,
  practice_id: string,
  paths: readonly string[],
  { choices = {}, preview, onProgress }: PathOptions = {},
): Promise<ImportReport & { run_id: string }> {
  const files = await filesAt(paths).catch((error: unknown) => {
    throw error instanceof Unreadable ? new OperatorError(error.message) : error;
  });
  const ticket = await platform.database.withActor(platformActor(practice_id), async (tx) =>
    beginAttempt(
      tx,
      await createRun(tx, 'command', importChoices.parse(choices)),
      preview ? 'previewing' : 'running',
    ),
  );
  try {
    return { ...(await runImport(platform, ticket, files, { onProgress })), run_id: ticket.run_id };
  } catch (error) {
    throw new OperatorError(await failAttempt(platform, ticket, error));
  }
}
