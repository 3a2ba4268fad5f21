import { Command } from 'commander';

export const rotateKeysCommand = new Command('rotate-keys')
  .description('add a new generation of keys; what the older ones wrote still opens and verifies')
  .action(async () => {
    const [{ readSettings }, { addGeneration }, { keyFileOf }] = await Promise.all([
      import('../../settings'),
      import('../../keys/keyFile'),
      import('../../keys/openKeyring'),
    ]);
    const path = keyFileOf(readSettings(process.env));
    process.stdout.write(
      `Key ${addGeneration(path)} is now in use. Replace every copy of ${path}: new backups need it.\n`,
    );
  });
