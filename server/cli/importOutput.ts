import { formatCount, formatNumber } from '../../src/models/common/formats';
import {
  OUTCOME_LABELS,
  OUTCOMES,
  RECORD_LABELS,
  RECORD_TYPES,
  totalOf,
  type ImportCause,
  type ImportReport,
  type Tally,
} from '../../src/models/imports/importRun';
import { listName } from '../../src/models/patients/names';
import type { DryRun } from '../features/imports/dryRun';

export const print = (line: string): void => void process.stdout.write(`${line}\n`);

/** Up to this many remarks are printed one by one. */
const FEW = 20;
const EACH_ROW = '--skipped FILE lists each of these with its row.';

function describeCauses(causes: ImportCause[]): string[] {
  return causes.map(
    ({ outcome, type, reason, count }) =>
      `${OUTCOME_LABELS[outcome].padEnd(8)}${formatNumber(count).padStart(9)}  ${RECORD_LABELS[type]}: ${reason}`,
  );
}

/** Remarks go to standard error, so that standard output is only the JSON. */
export function printDryRunJson({ patients, skipped, notices, refused_files, causes }: DryRun): void {
  print(JSON.stringify({ patients, skipped }, null, 2));
  const many = notices.length > FEW;
  const single = [...(many ? [] : notices), ...refused_files].map(
    ({ where, reason }) => `${where}: ${reason}`,
  );
  const grouped = many
    ? [...describeCauses(causes.filter(({ outcome }) => outcome === 'notice')), EACH_ROW]
    : [];
  for (const line of [...single, ...grouped]) process.stderr.write(`${line}\n`);
}

export function printDryRun({ patients, skipped, notices, refused_files, causes }: DryRun): void {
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

export function printReport({ counts, tables, practitioners, causes }: ImportReport): void {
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

export function showProgress(fraction: number): void {
  const bar = '#'.repeat(Math.round(fraction * 30)).padEnd(30);
  if (process.stderr.isTTY)
    process.stderr.write(fraction < 1 ? `\r[${bar}] ${Math.floor(fraction * 100)}%` : '\r\x1b[K');
}
