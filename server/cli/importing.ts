import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { validated } from '../../src/models/common/errors';
import { formatCount, formatNumber } from '../../src/models/common/formats';
import {
  importChoices,
  OUTCOME_LABELS,
  OUTCOMES,
  RECORD_LABELS,
  RECORD_TYPES,
  totalOf,
  type ImportCause,
  type ImportChoices,
  type ImportReport,
  type Tally,
} from '../../src/models/imports/importRun';
import { FIELD_LABELS, TABLE_KINDS } from '../../src/models/imports/tableKinds';
import { listName } from '../../src/models/patients/names';
import { platformActor } from '../db/actor';
import { dryRun } from '../features/imports/dryRun';
import { filesAt } from '../features/imports/files/sourceFile';
import { Unreadable } from '../features/imports/records/record';
import { csvHeader, toCsv } from '../files/csv';
import { OperatorError } from '../operatorError';
import type { Platform } from '../platform';

export interface ImportOptions {
  dryRun?: boolean;
  preview?: boolean;
  json?: boolean;
  practice?: string;
  source?: string;
  dateOrder?: string;
  kind: string[];
  column: string[];
  provider: string[];
  defaultProvider?: string;
  skipped?: string;
}

const print = (line: string): void => void process.stdout.write(`${line}\n`);

function pairsOf(given: string[], allowed?: string[]): [string, string][] {
  return given.map((pair) => {
    const [, name, value = ''] = /^(.+)=([^=]+)$/.exec(pair) ?? [];
    if (!name) throw new OperatorError(`Write "${pair}" as NAME=VALUE.`);
    if (allowed && !allowed.includes(value))
      throw new OperatorError(`"${value}" is not one of: ${allowed.join(', ')}.`);
    return [name, value];
  });
}

function choicesOf(options: ImportOptions): ImportChoices {
  return validated(importChoices, {
    source: options.source,
    date_order: options.dateOrder,
    kinds: pairsOf(options.kind, Object.keys(TABLE_KINDS)).map(([file, kind]) => ({ file, kind })),
    headings: pairsOf(options.column, [...Object.keys(FIELD_LABELS), 'none']).map(([heading, field]) => ({
      heading,
      field: field === 'none' ? null : field,
    })),
  });
}

/** Up to this many remarks are printed one by one. */
const FEW = 20;
const EACH_ROW = '--skipped FILE lists each of these with its row.';

function describeCauses(causes: ImportCause[]): string[] {
  return causes.map(
    ({ outcome, type, reason, count }) =>
      `${OUTCOME_LABELS[outcome].padEnd(8)}${formatNumber(count).padStart(9)}  ${RECORD_LABELS[type]}: ${reason}`,
  );
}

async function readOnly(paths: string[], options: ImportOptions): Promise<void> {
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { patients, skipped, notices, refused_files, causes } = await dryRun(
    await filesAt(paths),
    choicesOf(options),
    timeZone,
  );
  if (options.skipped) {
    const rows = [...skipped, ...notices].map(({ where, reason }) => [where, reason]);
    await writeFile(options.skipped, csvHeader(['Where', 'Reason']) + toCsv(rows), { mode: 0o600 });
  }
  if (options.json) {
    print(JSON.stringify({ patients, skipped }, null, 2));
    const many = notices.length > FEW;
    const single = [...(many ? [] : notices), ...refused_files].map(
      ({ where, reason }) => `${where}: ${reason}`,
    );
    const grouped = many
      ? [...describeCauses(causes.filter(({ outcome }) => outcome === 'notice')), EACH_ROW]
      : [];
    for (const line of [...single, ...grouped]) process.stderr.write(`${line}\n`);
  } else {
    for (const patient of patients) {
      const allergies = patient.allergies.join(', ') || patient.allergy_state;
      const lists = `${formatCount(patient.problems.length, 'problem')}, ${formatCount(patient.medications.length, 'medication')}`;
      print(`${listName(patient)}  ${patient.date_of_birth}  ${lists}; allergies: ${allergies}`);
    }
    if (notices.length + skipped.length > FEW) {
      for (const { where, reason } of refused_files) print(`Skipped: ${where}: ${reason}`);
      [...describeCauses(causes), EACH_ROW].forEach(print);
    } else {
      for (const { where, reason } of notices) print(`Notice: ${where}: ${reason}`);
      for (const { where, reason } of skipped) print(`Skipped: ${where}: ${reason}`);
    }
    print(`${formatCount(patients.length, 'patient')} read. Nothing was imported.`);
  }
  if (refused_files.length > 0 && patients.length === 0) process.exitCode = 1;
}

function printReport({ counts, tables, practitioners, causes }: ImportReport): void {
  for (const { name, kind, headings, columns } of tables) {
    const matched = columns.flatMap((field, index) => (field ? [`${headings[index]}=${field}`] : []));
    print(`${name}: ${kind}${matched.length > 0 ? ` (${matched.join(', ')})` : ''}`);
  }
  for (const { key, name, appointments } of practitioners.filter(({ provider_id }) => !provider_id))
    print(`No provider for ${name} (${key}): ${formatCount(appointments, 'visit')}`);

  const row = (label: string, cells: string[]): void =>
    print(label.padEnd(14) + cells.map((cell) => cell.padStart(11)).join(''));
  const tally = (label: string, of: Tally): void =>
    row(
      label,
      (['read', ...OUTCOMES] as const).map((name) => formatNumber(of[name])),
    );
  row('', ['Read', ...OUTCOMES.map((outcome) => OUTCOME_LABELS[outcome])]);
  for (const type of RECORD_TYPES) if (counts[type]) tally(RECORD_LABELS[type], counts[type]);
  tally('Total', totalOf(counts));
  if (causes.length > 0)
    ['', ...describeCauses(causes), `${EACH_ROW} So does Settings, Import.`].forEach(print);
}

async function providerChoicesOf(
  { database }: Platform,
  practice_id: string,
  options: ImportOptions,
): Promise<Partial<ImportChoices>> {
  const providers = await database.withActor(platformActor(practice_id), ({ db }) =>
    db.selectFrom('app_user').select(['id', 'email']).where('role', '=', 'provider').execute(),
  );
  const idOf = (email: string): string => {
    const provider = providers.find((one) => one.email === email.toLowerCase());
    if (!provider) throw new OperatorError(`The practice has no provider with the address ${email}.`);
    return provider.id;
  };
  return {
    practitioners: pairsOf(options.provider).map(([key, email]) => ({ key, provider_id: idOf(email) })),
    default_provider_id: options.defaultProvider ? idOf(options.defaultProvider) : null,
  };
}

function showProgress(fraction: number): void {
  const bar = '#'.repeat(Math.round(fraction * 30)).padEnd(30);
  if (process.stderr.isTTY)
    process.stderr.write(fraction < 1 ? `\r[${bar}] ${Math.floor(fraction * 100)}%` : '\r\x1b[K');
}

async function load(paths: string[], options: ImportOptions): Promise<void> {
  const given = choicesOf(options);
  const { choosePractice, withPlatform } = await import('./withPlatform');
  const { importPaths } = await import('../features/imports/importPaths');
  const { skippedCsv } = await import('../features/imports/lines');
  await withPlatform(async (platform) => {
    const practice_id = await choosePractice(platform, options.practice);
    const choices = { ...given, ...(await providerChoicesOf(platform, practice_id, options)) };
    const report = await importPaths(platform, practice_id, paths, {
      choices,
      preview: options.preview,
      onProgress: showProgress,
    });
    showProgress(1);
    if (options.skipped) {
      const lines = skippedCsv(platform.database, platformActor(practice_id), report.run_id);
      await pipeline(lines, createWriteStream(options.skipped, { mode: 0o600 }));
    }
    if (options.json) print(JSON.stringify(report, null, 2));
    else printReport(report);
    if (options.preview && !options.json) print('This was a preview. Nothing was imported.');
    const { read, skipped } = totalOf(report.counts);
    if (report.refused_files > 0 && read === skipped) process.exitCode = 1;
  });
}

export async function importByCommand(paths: string[], options: ImportOptions): Promise<void> {
  try {
    await (options.dryRun ? readOnly : load)(paths, options);
  } catch (error) {
    throw error instanceof Unreadable ? new OperatorError(error.message) : error;
  }
}
