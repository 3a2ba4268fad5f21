import { Argument, Command } from 'commander';
import { CREDENTIAL_NAMES, type CredentialName } from '../../credentials/names';
import { OperatorError } from '../../operatorError';
import { readSecret } from '../readSecret';

const RESTART = 'Restart each server process for this to take effect.';
const nameArgument = (): Argument => new Argument('<NAME>', 'the setting').choices(CREDENTIAL_NAMES);

const load = () =>
  Promise.all([import('../withPlatform'), import('../../credentials/store'), import('../auditOperator')]);

const set = new Command('set')
  .description('store or replace a credential, read from FILE or standard input')
  .addArgument(nameArgument())
  .argument('[FILE]', 'a file that holds it')
  .action(async (name: CredentialName, file?: string) => {
    const value = await readSecret(name, file).catch((error: NodeJS.ErrnoException) => {
      // The system's message would repeat a secret that was given in place of its file.
      throw new OperatorError(
        `FILE cannot be read (${error.code}). Name a file, or leave it out to be asked.`,
      );
    });
    const [{ withInstallation }, { storeCredential }, { auditOperator }] = await load();
    await withInstallation(async (platform) => {
      await storeCredential(platform, name, value);
      await auditOperator(platform, 'set_credential', { name });
      platform.say(`${name} is stored encrypted. ${RESTART}`);
      if (file) platform.say(`Delete ${file}, which is still plain text.`);
      if (process.env[name]) platform.say(`Take ${name} out of the environment, whose value is used first.`);
    });
  });

const remove = new Command('remove')
  .description('forget a stored credential')
  .addArgument(nameArgument())
  .action(async (name: CredentialName) => {
    const [{ withInstallation }, { removeCredential }, { auditOperator }] = await load();
    await withInstallation(async (platform) => {
      if (!(await removeCredential(platform, name))) throw new OperatorError(`${name} is not stored.`);
      await auditOperator(platform, 'remove_credential', { name });
      platform.say(`${name} is removed. ${RESTART}`);
    });
  });

const list = new Command('list')
  .description('say which are stored; no value is ever shown')
  .action(async () => {
    const [{ withInstallation }, { readCredentials }] = await load();
    await withInstallation(async (platform) => {
      const stored = await readCredentials(platform);
      for (const name of CREDENTIAL_NAMES) {
        const row = stored.find((each) => each.name === name);
        const state = row ? `stored ${row.stored_at}${row.value ? '' : ', but damaged'}` : 'not stored';
        platform.say(`${name.padEnd(22)}${state}${process.env[name] ? '; set in the environment' : ''}`);
      }
    });
  });

export const credentialCommand = new Command('credential')
  .description('keep the mail, push and pharmacy credentials encrypted')
  .addCommand(set)
  .addCommand(list)
  .addCommand(remove);
