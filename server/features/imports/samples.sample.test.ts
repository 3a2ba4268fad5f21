import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { importChoices } from '../../../src/models/imports/importRun';
import { dryRun, type DryRun } from './dryRun';
import { filesAt } from './files/sourceFile';

interface Expected {
  family: string;
  given: string;
  birth_date: string;
  sex: string;
  allergy_state: string;
  active_allergies: string[];
  active_problems: number;
  active_medications: number;
}

const folder = process.env.SAMPLE_DATA_DIR ?? '';
const expected = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) as Record<
  string,
  Expected[]
>;

async function read(...paths: string[]): Promise<DryRun> {
  return dryRun(
    await filesAt(paths.map((path) => join(folder, path))),
    importChoices.parse({}),
    'America/New_York',
  );
}

const folded = (names: string[]): string[] => names.map((name) => name.toLowerCase()).sort();

describe('every file with an expected result agrees with it exactly', () => {
  test.each(Object.entries(expected))('%s', async (path, people) => {
    const { patients, refused_files } = await read(path);
    expect(refused_files).toEqual([]);
    expect(
      patients.map((patient) => ({
        name: [patient.last_name, patient.first_name, patient.date_of_birth, patient.sex],
        allergies: [patient.allergy_state, ...folded(patient.allergies)],
        counts: [patient.problems.length, patient.medications.length],
      })),
    ).toEqual(
      people.map((person) => ({
        name: [person.family, person.given, person.birth_date, person.sex],
        allergies: [person.allergy_state, ...folded(person.active_allergies)],
        counts: [person.active_problems, person.active_medications],
      })),
    );
  });
});

test('single resources in separate files find their patient and their medication', async () => {
  const { patients } = await read('fhir/us-core');
  const amy = patients.find(({ last_name }) => last_name === 'Baxter');
  expect(amy).toMatchObject({ chart_number: '1032702', postal_code: '74048', allergy_state: 'listed' });
  expect(amy?.medications.filter((title) => /nizatidine/i.test(title))).toHaveLength(3);
});

test('no fragment or lone resource is passed over in silence', async () => {
  for (const name of readdirSync(join(folder, 'ccda-sections'))) {
    const { patients, skipped } = await read(`ccda-sections/${name}`);
    expect([name, patients.length, skipped.length > 0]).toEqual([name, 0, true]);
  }
  const { skipped } = await read('fhir/hl7-r4/allergyintolerance-example.json');
  expect(skipped[0]?.reason).toMatch(/Cashew nuts: No patient has the identifier/);
});

test('spreadsheets from other systems are matched unaided', async () => {
  const synthea = await read('csv/synthea');
  expect(synthea.patients).toHaveLength(27);
  expect(synthea.patients.flatMap(({ allergies }) => allergies)).toHaveLength(40);

  const mcode = await read('csv/mcode-appointment-information.csv', 'csv/mcode-patient-information.csv');
  expect(mcode.skipped.map(({ reason }) => reason)).toEqual(['Visit: It has no start time']);
  expect(mcode.patients[0]).toMatchObject({ first_name: 'Jane', chart_number: '123', postal_code: '02148' });
});

test.each(['csv', 'xlsx'])(
  'a list with ages and no birth dates says what it lacks (%s)',
  async (extension) => {
    const { patients, skipped } = await read(`csv/simple-patient_import_test.${extension}`);
    expect(patients).toEqual([]);
    expect(skipped[0]?.reason).toMatch(/No column is matched to Date of birth/);
  },
);
