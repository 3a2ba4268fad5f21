import { expect, test } from 'vitest';
import { readFiles, recordsIn } from '../../../testing/imports';

function documentWith(code: string, narrative: string, entries: string, attributes = ''): string {
  return `<?xml version="1.0"?>
    <ClinicalDocument xmlns="urn:hl7-org:v3"><effectiveTime value="20200615"/>
      <recordTarget><patientRole>
        <id root="2.16.840.1.113883.4.1" extension="123-45-6789"/><id root="1.2.3" extension="0042"/>
        <addr><state>Oregon</state><postalCode>02134</postalCode></addr>
        <patient>
          <name><given>Bea</given><family>Maiden</family></name>
          <name use="L"><given>Ren&#233;e</given><given>M</given><family>O&apos;Hara</family></name>
          <administrativeGenderCode code="F"/><birthTime value="19700501233000-0800"/>
        </patient>
      </patientRole></recordTarget>
      <component><structuredBody><component>
        <section ${attributes}><code code="${code}"/><text>${narrative}</text>${entries}</section>
      </component></structuredBody></component>
    </ClinicalDocument>`;
}

interface Allergy {
  substance?: string;
  status?: string;
  negated?: boolean;
  kind?: string;
  more?: string;
}

const allergy = ({
  substance = 'nullFlavor="NA"',
  status = 'active',
  negated = false,
  kind = '419199007',
  more = '',
}: Allergy): string => `
  <entry><act><statusCode code="${status}"/><entryRelationship typeCode="SUBJ">
    <observation negationInd="${negated}"><value code="${kind}"/>${more}
      <participant><participantRole><playingEntity><code ${substance}/></playingEntity></participantRole></participant>
    </observation>
  </entryRelationship></act></entry>`;

const CODEINE = 'code="2670" displayName="Codeine"';
const HIVES =
  '<entryRelationship typeCode="MFST"><observation><value displayName="Hives"/></observation></entryRelationship>';
const said = (code: string): string =>
  `<entryRelationship typeCode="REFR"><observation><code code="33999-4"/><value code="${code}"/></observation></entryRelationship>`;
const lasting = (low: string, high: string): string =>
  `<effectiveTime><low value="${low}"/><high value="${high}"/></effectiveTime>`;

async function expectAllergies(document: string, expected: string[] | string): Promise<void> {
  const { patients } = await readFiles({ 'a.xml': document });
  expect(patients[0]).toMatchObject(
    Array.isArray(expected)
      ? { allergy_state: 'listed', allergies: expected }
      : { allergy_state: expected, allergies: [] },
  );
}

test('the patient has the legal name, the written birth date, and no social security number', async () => {
  const { patients } = await readFiles({ 'summary.txt': documentWith('0', '', '') });
  expect(patients).toMatchObject([
    {
      first_name: 'Renée',
      last_name: "O'Hara",
      date_of_birth: '1970-05-01',
      chart_number: '0042',
      postal_code: '02134',
    },
  ]);
});

test.each<[string, string, Allergy, string[] | 'asserts-none' | 'not-recorded']>([
  ['completed', 'Codeine', { substance: CODEINE, status: 'completed' }, ['Codeine']],
  [
    'ended on the day it began',
    'Codeine',
    { substance: CODEINE, more: lasting('20100101', '20100101') },
    ['Codeine'],
  ],
  [
    'ending after the document',
    'Codeine',
    { substance: CODEINE, more: lasting('20100101', '20210101') },
    ['Codeine'],
  ],
  [
    'ended, but stated active',
    'Codeine',
    { substance: CODEINE, more: lasting('2010', '2012') + said('55561003') },
    ['Codeine'],
  ],
  [
    'negated, with a reaction',
    'Codeine; no others',
    { substance: CODEINE, negated: true, more: HIVES },
    ['Codeine'],
  ],
  ['negated, but listed in the text', 'Codeine', { substance: CODEINE, negated: true }, ['Codeine']],
  [
    'named only in the text',
    '<content ID="a">codeine</content>',
    { more: '<text><reference value="#a"/></text>' },
    ['codeine'],
  ],
  [
    'ended on a database’s date for never',
    '',
    { substance: CODEINE, more: lasting('', '19000101') },
    ['Codeine'],
  ],
  ['ended before it began', '', { substance: CODEINE, more: lasting('20100101', '20000101') }, ['Codeine']],
  [
    'negated, beside empty cells',
    'Codeine Not available',
    { substance: CODEINE, negated: true },
    ['Codeine'],
  ],
  [
    'coded generically, and named',
    '',
    { substance: 'code="105590001"><originalText>Kiwi</originalText></code><code' },
    ['Kiwi'],
  ],
  [
    'about two substances',
    '',
    {
      substance: CODEINE,
      more: '<participant><participantRole><playingEntity><name>Sulfa</name></playingEntity></participantRole></participant>',
    },
    ['Sulfa', 'Codeine'],
  ],
  [
    'negated, of foods',
    '',
    { negated: true, substance: 'code="255620007" displayName="Foods"' },
    'not-recorded',
  ],
  ['negated, of latex in the text', 'No known latex allergy', { negated: true }, 'not-recorded'],
  ['negated, with an exception', 'NKDA except sulfa', { negated: true }, ['NKDA except sulfa']],
  ['only a code', '', { substance: 'code="2670"' }, ['Unnamed substance (code 2670)']],
  ['only a reaction', '', { more: HIVES }, ['Unnamed substance']],
  ['ended', 'Codeine', { substance: CODEINE, more: lasting('20100101', '20120101') }, 'not-recorded'],
  ['stated resolved', 'Codeine', { substance: CODEINE, more: said('413322009') }, 'not-recorded'],
  ['withdrawn', 'Codeine', { substance: CODEINE, status: 'nullified' }, 'not-recorded'],
  [
    'not allergic to one thing',
    'Not allergic to codeine',
    { substance: CODEINE, negated: true },
    'not-recorded',
  ],
  ['no food allergy', 'None', { negated: true, kind: '414285001' }, 'not-recorded'],
  ['negated, with no information', 'No information available', { negated: true }, 'not-recorded'],
  ['negated, though the text lists one', 'Penicillin', { negated: true }, ['Penicillin']],
  ['none known', 'No known allergies', { negated: true }, 'asserts-none'],
  [
    'none known, as a substance',
    'NKDA',
    { substance: 'displayName="No Known Drug Allergies"' },
    'asserts-none',
  ],
])('an allergy entry that is %s', async (_, narrative, entry, expected) => {
  await expectAllergies(documentWith('48765-2', narrative, allergy(entry)), expected);
});

const table = (...rows: string[]): string =>
  '<table><thead><tr><th>Date</th><th>Allergen</th><th>Reaction</th><th>Status</th></tr></thead><tbody>' +
  rows.map((row) => `<tr><td>2015</td><td>${row.replaceAll('|', '</td><td>')}</td></tr>`).join('') +
  '</tbody></table>';

test.each<[string, string, string, string[] | 'asserts-none' | 'not-recorded']>([
  ['a table', table('Sulfa|Rash|Active', 'Latex|Rash|Resolved'), '', ['Sulfa']],
  ['a list', '<list><item>Sulfa</item><item>Latex</item></list>', '', ['Sulfa', 'Latex']],
  ['a line', 'Penicillin: hives', '', ['Penicillin: hives']],
  [
    'a row that has no entry',
    table('codeine sulfate||', 'Sulfa||'),
    allergy({ substance: CODEINE }),
    ['Codeine', 'Sulfa'],
  ],
  ['another name for its entry', table('Tylenol #3||'), allergy({ substance: CODEINE }), ['Codeine']],
  ['the name that its entry lacks', table('Sulfa|Rash|Active'), allergy({}), ['Sulfa']],
  ['an allergy beside none known', table('NKDA||', 'Latex||'), allergy({ negated: true }), ['Latex']],
  ['none known under headings', table('No Known Allergies||'), '', 'asserts-none'],
  ['only headings, beside none known', table(), allergy({ negated: true }), 'asserts-none'],
  ['headings in plain cells', table('Sulfa||').replaceAll('th>', 'td>'), '', ['Sulfa']],
  [
    'lines about none known',
    'No Known Allergies<br/>Status: Active',
    allergy({ negated: true }),
    'asserts-none',
  ],
  [
    'a qualified line',
    'Sulfa<br/>Penicillin (rash, no swelling)',
    '',
    ['Sulfa', 'Penicillin (rash, no swelling)'],
  ],
  ['a label', 'Allergies: Sulfa', '', ['Sulfa']],
  ['a labelled denial', 'Food allergies: none', '', 'not-recorded'],
  [
    'none known, with a footnote',
    'No known active allergies<footnote>as at the visit</footnote>',
    '',
    'asserts-none',
  ],
  ['only headings', table(), '', 'not-recorded'],
  ['a placeholder', table('No allergy data is applicable||active'), allergy({}), 'not-recorded'],
  ['a remark', 'Allergies reviewed', '', 'not-recorded'],
  ['"None recorded"', 'None recorded.', allergy({ negated: true }), 'not-recorded'],
  [
    '"No allergies documented"',
    'No allergies have been documented',
    allergy({ negated: true }),
    'not-recorded',
  ],
])('a section whose text has %s', async (_, narrative, entries, expected) => {
  await expectAllergies(documentWith('48765-2', narrative, entries), expected);
});

test('a negated entry in a section marked "no information" is not "none known"', async () => {
  await expectAllergies(
    documentWith('48765-2', '', allergy({ negated: true }), 'nullFlavor="NI"'),
    'not-recorded',
  );
});

test('a problem coded only as "Problem" takes the name of its translation', async () => {
  const entry = `<entry><act><entryRelationship typeCode="SUBJ"><observation>
    <value code="55607006" displayName="Problem"><translation code="346.10" displayName="Migraine"/></value>
  </observation></entryRelationship></act></entry>`;
  const { patients } = await readFiles({ a: documentWith('11450-4', '', entry) });
  expect(patients[0]?.problems).toEqual(['Migraine']);
});

test('a section marked "no information" is not "none known", whatever its text', async () => {
  const { patients } = await readFiles({
    'a.xml': documentWith('48765-2', 'No known allergies', '', 'nullFlavor="NI"'),
  });
  expect(patients[0]?.allergy_state).toBe('not-recorded');
});

test('a medication is current unless it has ended or is held, and a later document wins in either order', async () => {
  const drug = (name: string, status: string, more = ''): string => `
    <entry><substanceAdministration><statusCode code="${status}"/>${more}<consumable><manufacturedProduct>
      <manufacturedMaterial><code displayName="${name}"/></manufacturedMaterial>
    </manufacturedProduct></consumable></substanceAdministration></entry>`;
  const list =
    drug('Aspirin', 'completed') +
    drug('Ambien', 'active', lasting('2019', '20200614')) +
    drug('Xanax', 'held');
  const earlier = documentWith('10160-0', '', list + drug('Lipitor', 'active'));
  const later = documentWith('10160-0', '', drug('Lipitor', 'aborted')).replace('20200615', '20210615');
  expect((await readFiles({ a: earlier })).patients[0]?.medications).toEqual(['Aspirin', 'Lipitor']);
  expect((await readFiles({ a: earlier, b: later })).patients[0]?.medications).toEqual(['Aspirin']);
  expect((await readFiles({ a: later, b: earlier })).patients[0]?.medications).toEqual(['Aspirin']);
});

test('"none known" beside text that may name an allergy is pointed out', async () => {
  const { notices } = await readFiles({
    a: documentWith('48765-2', 'NKDA. Latex: rash', allergy({ negated: true })),
  });
  expect(notices[0]?.reason).toMatch(/Check that the text lists no allergy: “NKDA. Latex: rash”/);
});

test('an allergy under another section code is read, with its criticality and comment', async () => {
  const more = `<entryRelationship><observation><value code="CRITH"/></observation></entryRelationship>
    <entryRelationship><act><code code="48767-8"/><text>Carries a pen</text></act></entryRelationship>`;
  const entry = allergy({ substance: CODEINE, more }).replace(
    '<act>',
    '<act><templateId root="2.16.840.1.113883.10.20.22.4.30"/>',
  );
  expect((await recordsIn({ a: documentWith('10155-0', '', entry) }))[1]).toMatchObject({
    fields: { title: 'Codeine', detail: 'High risk; Carries a pen' },
  });
});

test.each([
  ['10160-0', 'Warfarin 5 mg daily', '', ['skipped', 'item']],
  ['10160-0', 'No known medications', '', []],
  ['10183-2', 'Warfarin', '<entry><act/></entry>', ['skipped']],
])('medications that cannot be listed are reported: %s, %s', async (code, narrative, entries, types) => {
  const [, ...records] = await recordsIn({ a: documentWith(code, narrative, entries) });
  expect(records.map(({ type }) => type)).toEqual(types);
});
