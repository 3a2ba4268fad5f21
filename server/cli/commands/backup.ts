import { resolve } from 'node:path';
import { Command } from 'commander';

export const backupCommand = new Command('backup')
  .description('write one encrypted, consistent backup; the server can keep running')
  .argument('[FILE]', 'where to write it (default: a dated file in the backup folder)')
  .action(async (file?: string) => {
    const [{ withInstallation, IF_NO_PRACTICE }, { backUp, newBackupPath }, { keyFileOf }] =
      await Promise.all([
        import('../withPlatform'),
        import('../../backup/backup'),
        import('../../keys/openKeyring'),
      ]);
    const { auditOperator } = await import('../auditOperator');
    await withInstallation(async (platform) => {
      const path = file ? resolve(file) : newBackupPath(platform.settings);
      await backUp(platform, path);
      await auditOperator(platform, 'backup');
      platform.say(`Wrote ${path}`);
      if ((await platform.database.practiceIds()).length === 0)
        platform.say(`It holds no practice. ${IF_NO_PRACTICE}`);
      platform.say(`It opens only with ${keyFileOf(platform.settings)}. Keep a copy of that file elsewhere.`);
    });
  });
