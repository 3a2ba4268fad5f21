import { sql } from 'kysely';
import { dateIn } from '../../../src/models/common/calendar';
import { conflict, found } from '../../../src/models/common/errors';
import { formatCount, formatDate } from '../../../src/models/common/formats';
import { monthOf } from '../../../src/models/common/period';
import type { ArchivedLog } from '../../../src/models/records/prescriptionLog';
import { platformActor } from '../../db/actor';
import type { Tx, UserTx } from '../../db/database';
import { sendMail, type Mail } from '../../gateways/mail/sendMail';
import type { Platform } from '../../platform';
import { announce } from '../../realtime/announce';
import { readPractice, readUser } from '../accounts/service';
import { audit } from '../audit/record';
import { logCsv, permittedProvider, readLog } from './log';
import type { MonthlyLogRow } from './tables';

const LIST_LIMIT = 600;

type Due = Pick<ArchivedLog, 'provider_id' | 'month'>;

function signedText({ provider_id, month, content }: Due & Pick<MonthlyLogRow, 'content'>): string {
  return `monthly-log\n${provider_id}\n${month}\n${content}`;
}

/** Each ended month from a prescriber's first signature on. An empty log is worth keeping too, while they are active. */
async function dueLogs(tx: Tx, now: number): Promise<Due[]> {
  const { timezone } = await readPractice(tx);
  const { rows } = await sql<Due>`
    select u.id as provider_id, first_day::date as month
    from app_user u,
      lateral (
        select min(signed_at) at time zone ${timezone} as first, max(signed_at) at time zone ${timezone} as last
        from prescription_signature where provider_id = u.id
      ) signed,
      generate_series(
        date_trunc('month', signed.first),
        ${monthOf(dateIn(now, timezone)).from}::timestamp - interval '1 month',
        interval '1 month'
      ) first_day
    where ((u.active and u.role = 'provider') or first_day <= signed.last)
      and not exists (select from monthly_log l where l.provider_id = u.id and l.month = first_day::date)
    order by month`.execute(tx.db);
  return rows;
}

async function archive({ keys }: Platform, tx: Tx, due: Due): Promise<Mail | null> {
  const { items } = await readLog(tx, due.provider_id, { ...monthOf(due.month), sort: 'date', order: 'asc' });
  const log = { ...due, content: logCsv(items), prescription_count: items.length };
  const created = await tx.db
    .insertInto('monthly_log')
    .values({ ...log, practice_id: tx.practice_id, signature: keys.sign(signedText(log)) })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return null;
  await audit(tx, { entity: 'monthly_log', entity_id: created.id, action: 'archive', detail: due });
  await announce(tx, 'prescriptions');

  const { email, active } = await readUser(tx, due.provider_id);
  const text =
    `You signed ${formatCount(items.length, 'controlled-substance prescription')} that month. ` +
    'Review the log in the app, under Settings > Prescription log, and tell your administrator of any you do not recognize.';
  return active
    ? { to: email, subject: `Your prescription log for ${formatDate(due.month, 'MMMM YYYY')}`, text }
    : null;
}

/** Archives the logs that are due (21 CFR 1311.120(b)(27)), and tells each prescriber. */
export async function archiveMonthlyLogs(
  platform: Platform,
  practice_id: string,
  now: number,
): Promise<void> {
  const actor = platformActor(practice_id);
  for (const due of await platform.database.withActor(actor, (tx) => dueLogs(tx, now))) {
    const notice = await platform.database.withActor(actor, (tx) => archive(platform, tx, due));
    if (notice) await sendMail(platform, notice);
  }
}

export function readArchivedLogs(tx: Tx, provider_id: string): Promise<ArchivedLog[]> {
  return tx.db
    .selectFrom('monthly_log')
    .select(['id', 'provider_id', 'month', 'prescription_count', 'created_at'])
    .where('provider_id', '=', provider_id)
    .orderBy('month', 'desc')
    .limit(LIST_LIMIT)
    .execute();
}

export async function openArchivedLog({ keys }: Platform, tx: UserTx, id: string): Promise<MonthlyLogRow> {
  const log = found(
    await tx.db.selectFrom('monthly_log').selectAll().where('id', '=', id).executeTakeFirst(),
    'Log',
  );
  await permittedProvider(tx, log.provider_id);
  if (!keys.verify(signedText(log), log.signature)) {
    throw conflict(
      'log_altered',
      'This archived log no longer matches its signature. Tell your administrator.',
    );
  }
  await audit(tx, { entity: 'monthly_log', entity_id: id, action: 'export' });
  return log;
}
