import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { identify } from '../identify';
import { namedIn } from '../names';
import { readStrength, strengthKey } from '../strength';
import { INGREDIENTS } from './ingredients';
import { ORDINARY_DRUGS, SUPPLEMENTS_AND_SUPPLIES } from './ordinary';
import { PRODUCTS } from './products';

type Row = Record<
  'display_name' | 'brand' | 'ingredients' | 'strength' | 'route_form' | 'dea_schedule',
  string
>;

const read = <T>(name: string): T[] =>
  parse(readFileSync(join(process.env.SAMPLE_DATA_DIR ?? '', name)), { columns: true });
const rows = read<Row>('drugs/controlled_products.csv');

// Given only by a clinician. They are recognised by name, and not offered in the picker.
const HOSPITAL_BRANDS = ['DSUVIA', 'IONSYS', 'GOPRELTO', 'NUMBRINO', 'BUPRENEX'];
const INJECTED_OUTSIDE_HOSPITAL = ['testosterone', 'buprenorphine', 'ketamine'];
const outpatient = rows.filter(
  ({ ingredients, route_form, brand, strength }) =>
    (route_form !== 'Injectable' || INJECTED_OUTSIDE_HOSPITAL.includes(ingredients)) &&
    !HOSPITAL_BRANDS.includes(brand) &&
    !['cocaine', 'sufentanil'].includes(ingredients) &&
    !['fentanyl 40 mcg/puff', 'buprenorphine 0.3 mg/ml'].includes(`${ingredients} ${strength}`),
);

const nameOf = (row: Row): string => row.display_name.replace(/ \([^(]*\)$/, '');
const drugOf = (row: Row) =>
  identify({ drug_name: nameOf(row), strength: row.strength, dosage_form: row.route_form });
const distinct = (values: string[]): string[] => [...new Set(values)].sort();

test('every name in the NLM list is recognised, with its ingredients and its schedule', () => {
  expect(rows).toHaveLength(1159);
  const disagreeing = rows.filter((row) => {
    const drug = drugOf(row);
    return (
      drug.schedule !== row.dea_schedule ||
      distinct(drug.ingredients).join() !== distinct(namedIn(row.ingredients).ingredients).join()
    );
  });
  expect(distinct(disagreeing.map((row) => `${row.display_name} ${row.strength}`))).toEqual([]);
});

test('every outpatient generic and brand is in the picker', () => {
  const missing = outpatient.filter((row) => {
    const { products, verified } = drugOf(row);
    return !verified || products.some(({ is_brand }) => is_brand !== Boolean(row.brand));
  });
  expect(distinct(missing.map(nameOf))).toEqual([]);
});

/** The NLM lists Adderall as four equal salts, and the label as their sum. */
function labelled({ strength, ingredients }: Row): string {
  const amounts = readStrength(strength)?.amounts ?? [];
  return ingredients === 'amphetamine / dextroamphetamine'
    ? `${amounts.reduce((a, b) => a + b, 0)} mg`
    : strength;
}

const STATED_ANOTHER_WAY = [
  // Rounded, or per 5 mL where the label says per 15 mL.
  'acetaminophen / hydrocodone 108.5-2.5 mg/5ml',
  'acetaminophen / hydrocodone 166-2.5 mg/5ml',
  'atropine / hyoscyamine / phenobarbital / scopolamine 0.0194-0.1035-16.2-0.0065 mg/5ml',
  'chlorpheniramine / codeine 4-15 mg/15ml',
  // Salt by salt, or as opium where the label gives its morphine.
  'aspirin / oxycodone 325-4.5-0.38 mg',
  'oxybate 234-96-130-40 mg/ml',
  'opium 100 mg/ml',
  // As a percentage, where the label gives the dose.
  ...['diazepam 0.5%', 'diazepam 5%', 'diazepam 7.5%', 'diazepam 10%', 'esketamine 14%', 'midazolam 5%'],
  // By the hour, where the label gives the dose of one wearing.
  ...[1.11, 1.67, 2.22, 3.33].map((rate) => `methylphenidate ${rate} mg/hr`),
  ...[0.0833, 0.167].map((rate) => `testosterone ${rate} mg/hr`),
].sort();

test('every outpatient strength is in the table, unless the label states it another way', () => {
  const missing = outpatient.filter((row) => {
    const recipe = distinct(drugOf(row).ingredients).join();
    const listed = PRODUCTS.filter(({ generic }) => distinct(generic.split('/')).join() === recipe).flatMap(
      ({ strengths }) => strengths,
    );
    return !listed.map(strengthKey).includes(strengthKey(labelled(row)));
  });
  expect(distinct(missing.map(({ ingredients, strength }) => `${ingredients} ${strength}`))).toEqual(
    STATED_ANOTHER_WAY,
  );
});

test('an ingredient that the DEA lists by name has the DEA’s schedule', () => {
  const listed = read<{ substance: string; schedule: string }>('drugs/dea_substances_2020.csv').flatMap(
    ({ substance, schedule }) => {
      const ingredient = INGREDIENTS.get(substance.toLowerCase());
      return ingredient ? [{ name: ingredient.name, ours: ingredient.schedule, schedule }] : [];
    },
  );
  expect(listed.length).toBeGreaterThan(50);
  // Difenoxin alone cannot be prescribed at all, so the table gives it the strictest schedule that it has.
  expect(listed.filter(({ ours, schedule }) => ours !== schedule)).toEqual([
    { name: 'difenoxin', ours: 'II', schedule: 'I' },
  ]);
});

test('among the medications of Synthea’s export, exactly the controlled ones are taken for controlled', () => {
  const titles = distinct(
    read<{ DESCRIPTION: string }>('csv/synthea/medications.csv').map(({ DESCRIPTION }) => DESCRIPTION),
  );
  const controlled = titles.filter((drug_name) => identify({ drug_name }).schedule);
  expect(titles.length).toBe(32);
  expect(controlled).toEqual([expect.stringContaining('HYDROcodone'), expect.stringContaining('Percocet')]);
});

test('no name that passes as ordinary is a controlled brand, or a substance on DEA’s list', () => {
  const listed = read<Record<string, string>>('drugs/dea_substances_2020.csv').flatMap((row) =>
    Object.values(row),
  );
  const controlled = [...listed.flatMap((text) => text.split(/[,;]/)), ...rows.map(({ brand }) => brand)];
  const names = controlled.map((name) => name.trim().toLowerCase());
  expect(names.filter((name) => ORDINARY_DRUGS.has(name) || SUPPLEMENTS_AND_SUPPLIES.has(name))).toEqual([]);
});
