// It needs no database. It is named for one suite only so that it runs once.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { diceFor, type Dice } from './demo/patients/dice';
import { sourceAllergy, sourceOrder, sourcePatient } from './demo/sourceRecords';
import { COMMAND } from './testing/command';
import { zipOf } from './testing/imports';

/** Of each format, which keeps the tables within what one import may have. */
const MUTANTS = 40;
const HEAP_CAP_MB = 256;
const TIME_CAP_MS = 120_000;

const RESOURCES = [
  sourcePatient('1', 'Ana Rivera', '1961-03-04'),
  sourceAllergy('a', '1', 'Codeine'),
  sourceOrder('m', '1', 'Lorazepam'),
];
const ROWS = [
  ['MRN', 'Name', 'DOB', 'Allergies'],
  ['1', 'Ana Rivera', '1961-03-04', 'Codeine'],
  ['2', 'Luc Martin', '11/25/1980', 'NKDA'],
];
const CSV = ROWS.join('\n');
const CCDA = `<?xml version="1.0"?><ClinicalDocument xmlns="urn:hl7-org:v3"><effectiveTime value="20200615"/>
  <recordTarget><patientRole><id root="1.2.3" extension="1"/><patient>
    <name><given>Ana</given><family>Rivera</family></name><birthTime value="19610304"/>
  </patient></patientRole></recordTarget>
  <component><structuredBody><component><section><code code="48765-2"/><text><content ID="a">Codeine</content></text>
    <entry><act><statusCode code="active"/><entryRelationship typeCode="SUBJ"><observation><value code="419199007"/>
      <participant><participantRole><playingEntity><code><originalText><reference value="#a"/></originalText></code>
      </playingEntity></participantRole></participant>
    </observation></entryRelationship></act></entry>
  </section></component></structuredBody></component></ClinicalDocument>`;

const ORIGINALS: Record<string, Buffer | string> = {
  json: JSON.stringify({
    resourceType: 'Bundle',
    type: 'collection',
    entry: RESOURCES.map((resource) => ({ resource })),
  }),
  ndjson: RESOURCES.map((resource) => JSON.stringify(resource)).join('\n'),
  xml: CCDA,
  csv: CSV,
  xlsx: await writeWorkbook(ROWS).toBuffer(),
  zip: await zipOf({ 'list.csv': CSV, 'summary.xml': CCDA }),
};

/** Replaces a short stretch with nothing, noise, the largest number it can hold, or many copies of itself. */
function mutate(bytes: Buffer, dice: Dice): Buffer {
  const from = dice.between(0, bytes.length);
  const stretch = bytes.subarray(from, from + dice.pick([1, 2, 4, 30]));
  const replacement = dice.pick([
    () => Buffer.alloc(0),
    () => stretch.map(() => dice.between(0, 255)),
    () => stretch.map(() => dice.between(32, 126)),
    () => Buffer.alloc(stretch.length, 0xff),
    () => Buffer.alloc(stretch.length * 5000, stretch),
  ])();
  return Buffer.concat([bytes.subarray(0, from), replacement, bytes.subarray(from + stretch.length)]);
}

test(
  'mutated files of every format are read or refused under a time and memory cap, and spare a sound one',
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'practice-mutants-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    // This seed includes a workbook on which a streaming unzipper hangs.
    const dice = diceFor(process.env.FAULT_SEED ?? 'd');
    for (const [format, original] of Object.entries(ORIGINALS)) {
      for (let count = 0; count < MUTANTS; count++) {
        const once = mutate(Buffer.from(original), dice);
        writeFileSync(join(folder, `${count}.${format}`), count % 2 ? once : mutate(once, dice));
      }
    }
    writeFileSync(
      join(folder, 'sound.json'),
      JSON.stringify(sourcePatient('77', 'Noor Sound', '1990-01-01')),
    );

    const { stdout, stderr } = await promisify(execFile)(
      process.execPath,
      [`--max-old-space-size=${HEAP_CAP_MB}`, ...COMMAND, 'import', folder, '--dry-run', '--json'],
      { timeout: TIME_CAP_MS, maxBuffer: Infinity },
    );
    expect(JSON.parse(stdout).patients).toContainEqual(expect.objectContaining({ last_name: 'Sound' }));
    for (const format of ['json', 'xml', 'xlsx', 'zip']) expect(stdout + stderr).toContain(`.${format}`);
  },
  TIME_CAP_MS + 30_000,
);
