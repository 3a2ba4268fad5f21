import type { AllergyIntolerance } from 'fhir/r4';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  sourceAllergy,
  sourceOrder,
  sourcePatient,
  sourceProblem,
  sourceVisit,
} from '../../../demo/sourceRecords';
import { bundleOf, ndjson, readFiles } from '../../../testing/imports';

const ana = sourcePatient('1', 'Ana Rivera', '1961-03-04');
const status = (code: string): { coding: { code: string }[] } => ({ coding: [{ code }] });

test('a bundle, NDJSON in any order, an array and single files give the same chart', async () => {
  const resources = [
    sourceAllergy('a', '1', 'Codeine'),
    sourceProblem('p', '1', 'Asthma'),
    sourceOrder('m', '1', 'Aspirin'),
    ana,
  ];
  const singles = Object.fromEntries(
    resources.map((one, index) => [`${index}.json`, JSON.stringify(one, null, 2)]),
  );
  for (const files of [
    { a: bundleOf(...resources) },
    { a: ndjson(...resources) },
    { a: JSON.stringify(resources) },
    singles,
  ])
    expect(await readFiles(files)).toMatchObject({
      patients: [
        { chart_number: 'H1', allergies: ['Codeine'], problems: ['Asthma'], medications: ['Aspirin'] },
      ],
      skipped: [],
    });
});

test('medications are named from a contained resource, another file or the reference itself', async () => {
  const order = (id: string, reference: string, more = {}): object =>
    sourceOrder(id, '1', '', {
      medicationCodeableConcept: undefined,
      medicationReference: { reference, ...more },
    });
  const drug = (id: string, text: string): object => ({ resourceType: 'Medication', id, code: { text } });
  const { patients, skipped } = await readFiles({
    'a.ndjson': ndjson(
      { ...order('1', '#x'), contained: [drug('x', 'Aspirin')] },
      order('2', 'https://ehr.example/fhir/Medication/y/_history/2'),
      order('3', 'Medication/z', { display: 'Ambien' }),
      order('4', 'Medication/missing'),
      sourceOrder('5', '1', 'Warfarin', { doNotPerform: true }),
    ),
    'b.ndjson': ndjson(ana, drug('y', 'Lipitor')),
  });
  expect(patients[0]?.medications).toEqual(['Aspirin', 'Lipitor', 'Ambien']);
  expect(skipped).toEqual([
    { where: 'a.ndjson, line 4', reason: 'It refers to “Medication/missing”, which is not in the files' },
  ]);
});

const exposedTo = (risk: string): Partial<AllergyIntolerance> => ({
  code: undefined,
  extension: [
    {
      url: 'http://hl7.org/fhir/StructureDefinition/allergyintolerance-substanceExposureRisk',
      extension: [
        { url: 'substance', valueCodeableConcept: { text: 'Codeine' } },
        { url: 'exposureRisk', valueCodeableConcept: status(risk) },
      ],
    },
  ],
});

test.each<[string, Partial<AllergyIntolerance>, string]>([
  ['without a status', { clinicalStatus: undefined }, 'listed'],
  [
    'named only in its reaction',
    { code: undefined, reaction: [{ substance: { text: 'Codeine' }, manifestation: [] }] },
    'listed',
  ],
  [
    'coded as none known, but named',
    { code: { ...status('409137002'), text: 'NKDA except codeine' } },
    'listed',
  ],
  ['named by its exposure risk', exposedTo('known-reaction-risk'), 'listed'],
  ['named as no exposure risk', exposedTo('no-known-reaction-risk'), 'not-recorded'],
  [
    'coded as none known, and worded as both',
    { code: { ...status('409137002'), text: 'NKDA, latex' } },
    'listed',
  ],
  [
    'coded as none known, and worded as no food allergy',
    { code: { ...status('716186003'), text: 'No known food allergies' } },
    'not-recorded',
  ],
  [
    'coded as none known, and worded as not on file',
    { code: { ...status('716186003'), text: 'Not on file' } },
    'not-recorded',
  ],
  ['a patient summary’s "none known"', { code: status('no-known-allergies') }, 'asserts-none'],
  ['a patient summary’s "no information"', { code: status('no-allergy-info') }, 'not-recorded'],
  ['resolved', { clinicalStatus: status('resolved') }, 'not-recorded'],
  ['refuted', { verificationStatus: status('refuted') }, 'not-recorded'],
  ['coded as no known drug allergy', { code: status('409137002') }, 'asserts-none'],
  ['coded as no known latex allergy', { code: status('716184000') }, 'not-recorded'],
  ['coded as not asked', { code: status('1631000175102') }, 'not-recorded'],
  [
    'a refuted "none known"',
    { code: status('716186003'), verificationStatus: status('refuted') },
    'not-recorded',
  ],
])('an allergy that is %s', async (_, fields, state) => {
  const { patients } = await readFiles({ a: bundleOf(ana, sourceAllergy('a', '1', 'Codeine', fields)) });
  expect(patients[0]?.allergy_state).toBe(state);
});

test('two bundles that each have a Patient/1 keep their own allergies', async () => {
  const other = sourcePatient('1', 'Luc Martin', '1980-11-25', {
    identifier: [{ system: 'urn:mrn', value: '77' }],
  });
  const { patients, skipped } = await readFiles({
    a: bundleOf(sourceAllergy('a', '1', 'Codeine'), ana),
    b: bundleOf(sourceAllergy('a', '1', 'Latex'), other),
    c: JSON.stringify(sourceAllergy('b', '1', 'Egg')),
  });
  expect(patients.map(({ allergies }) => allergies)).toEqual([['Codeine'], ['Latex']]);
  expect(skipped[0]?.reason).toBe('Egg: More than one patient has the identifier “1”');
});

test('a broken line costs only itself, and unused resources are counted', async () => {
  const lines = [
    ndjson(ana),
    '{"resourceType": "Cond',
    ndjson({ resourceType: 'Claim' }, { resourceType: 'Claim' }, sourceAllergy('a', '1', 'Codeine')),
  ];
  const { patients, skipped } = await readFiles({ 'a.ndjson': lines.join('\r\n') });
  expect(patients[0]?.allergies).toEqual(['Codeine']);
  expect(skipped.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
    expect.stringMatching(/^a.ndjson, line 2: It is not valid JSON/),
    'a.ndjson: 2 Claim resources: A chart here has no place for them',
  ]);
});

test('an element of any shape is read or reported, and never stops the import', async () => {
  const vital = {
    resourceType: 'Observation',
    status: 'final',
    category: [status('vital-signs')],
    code: { text: 'Pulse' },
    subject: { reference: 'Patient/1' },
    valueQuantity: { value: 70 },
  };
  const resources = [
    ana,
    sourceAllergy('a', '1', 'Codeine'),
    sourceOrder('m', '1', 'Aspirin'),
    sourceVisit('v', '1', '1', '2027-01-15T14:00:00Z'),
    vital,
  ];
  const damage = fc.tuple(fc.constantFrom<object>(...resources), fc.nat(), fc.jsonValue({ maxDepth: 2 }));
  await fc.assert(
    fc.asyncProperty(damage, async ([resource, pick, value]) => {
      const names = [...Object.keys(resource), 'meta', 'contained', 'extension', 'note', 'identifier'];
      const broken = { ...resource, [names[pick % names.length] ?? '']: value };
      const { patients } = await readFiles({
        a: bundleOf(sourcePatient('2', 'Luc Martin', '1980-11-25'), broken),
      });
      expect(patients[0]?.last_name).toBe('Martin');
    }),
    { seed: 7, numRuns: 600 },
  );
});

test.each<[Partial<AllergyIntolerance>, string]>([
  [{ code: { text: 'Unknown', coding: [{ display: 'Sulfa' }] } }, 'Sulfa'],
  [{ code: { text: 'Unknown' }, text: { status: 'additional', div: '<div xmlns="x">Sulfa</div>' } }, 'Sulfa'],
  [
    {
      code: { text: 'Drug allergy (disorder)' },
      reaction: ['Sulfa', 'Codeine'].map((text) => ({ substance: { text }, manifestation: [] })),
    },
    'Sulfa, Codeine',
  ],
])('an allergy takes the name that tells most: %#', async (fields, title) => {
  const { patients } = await readFiles({ a: bundleOf(ana, sourceAllergy('a', '1', '', fields)) });
  expect(patients[0]?.allergies).toEqual([title]);
});

test('an ended name, an ended chart number and "no known problems" are passed over', async () => {
  const period = { end: '2015-01-01' };
  const patient = sourcePatient('1', 'Ana Rivera', '1961-03-04', {
    name: [
      { use: 'official', family: 'Former', given: ['Ana'], period },
      { use: 'official', family: 'Rivera', given: ['Ana'] },
    ],
    identifier: [
      { type: { text: 'MRN' }, value: '1', period },
      { type: { text: 'EPI' }, value: '2' },
    ],
  });
  const { patients } = await readFiles({
    a: bundleOf(patient, sourceProblem('p', '1', 'No Known Medical Problems')),
  });
  expect(patients).toMatchObject([{ last_name: 'Rivera', chart_number: '2', problems: [] }]);
});
