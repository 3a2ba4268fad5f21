// Writes this version's database and backup to server/backup/released/, where every later release
// must open them. Run it once for each release that adds a migration or changes a stored format.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { backUp } from '../server/backup/backup';
import { runTool } from '../server/backup/postgresTool';
import { SYSTEM } from '../server/db/actor';
import { startDemo } from '../server/demo/startDemo';
import { sealAuditTrail } from '../server/features/audit/sealer';
import { keyFileOf } from '../server/keys/openKeyring';
import { VERSION } from '../server/packageFiles';
import { columnsOf, contentsOf } from '../server/testing/contents';

const folder = join('server/backup/released', VERSION);
mkdirSync(folder);

const { platform, accounts, close } = await startDemo({
  port: 0,
  patients: 14,
  import: [],
  postgres: true,
});
try {
  await platform.jobs.boss.stop({ close: false });
  await sealAuditTrail(platform);
  await backUp(platform, join(folder, 'practice.backup'));

  const dump = runTool('pg_dump', platform.databaseUrl ?? '', ['--no-owner', '--inserts']);
  const [script] = await Promise.all([buffer(dump.stdout), dump.finished]);
  // Without psql's own commands, any client can load it.
  writeFileSync(
    join(folder, 'database.sql.gz'),
    gzipSync(script.toString().replace(/^\\(un)?restrict .*$/gm, '')),
  );

  const expected = await platform.database.withActor(SYSTEM, async (tx) => ({
    account: accounts.provider,
    columns: await columnsOf(tx),
    contents: await contentsOf(tx),
  }));
  writeFileSync(join(folder, 'expected.json'), JSON.stringify(expected));
  copyFileSync(keyFileOf(platform.settings), join(folder, 'sample-keys.json'));
} finally {
  await close();
}
