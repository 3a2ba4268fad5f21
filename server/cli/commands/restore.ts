import { Command } from 'commander';

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database, then verify its audit chain and signatures')
  .argument('<FILE>', 'the backup; its key file must be in place first')
  .action(async (file: string) => {
    const [{ readSettings }, { restore }] = await Promise.all([
      import('../../settings'),
      import('../../backup/restore'),
    ]);
    const { events, signatures, faults } = await restore(readSettings(process.env), file);
    const { withPlatform } = await import('../withPlatform');
    const { auditOperator } = await import('../auditOperator');
    await withPlatform((platform) => auditOperator(platform, 'restore'));

    const verdict = faults.length ? 'Restored, but it does NOT verify.' : 'Restored and verified.';
    process.stdout.write(
      [`${verdict} Sealed audit events: ${events}. Signatures: ${signatures}.`, ...faults, ''].join('\n'),
    );
    if (faults.length) process.exitCode = 1;
  });
