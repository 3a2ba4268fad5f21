import { expect, it } from 'vitest';
import { SIGNED } from '../../../server/testing/prescriptionExamples';
import { COPY_ONLY, printoutHtml } from './printout';
import type { Printout } from './views';

const html = (printout: Partial<Printout>): string =>
  printoutHtml([{ content: SIGNED, copy: false, failure: null, ...printout }], 'America/New_York');

it('holds what a paper prescription must, and a line to sign on', () => {
  const required = [
    'Jan 5, 2027',
    'Ana Rivera',
    '12 Elm St',
    'Adderall 10 mg tablet',
    '30 tablets',
    'every morning',
  ];
  for (const text of [
    ...required,
    'Hannah Lee',
    '40 Harbor Street',
    'FL1234563',
    'Feb 4, 2027',
    'signed by hand',
  ]) {
    expect(html({})).toContain(text);
  }
  expect(html({})).not.toContain(COPY_ONLY);
});

it('states the pharmacy, date, time and failure of a failed transmission', () => {
  expect(html({ failure: { at: SIGNED.signed_at, reason: 'Closed.', simulated: false } })).toContain(
    'transmitted to Corner Pharmacy on Jan 5, 2027, 10:52 AM, and the transmission failed. Closed.</p>',
  );
});

it('does not pass a simulated transmission off as a real one', () => {
  expect(html({ failure: { at: SIGNED.signed_at, reason: 'Closed.', simulated: true } })).toContain(
    'no real pharmacy was contacted',
  );
});

it('marks a copy, which has nowhere to sign', () => {
  expect(html({ copy: true })).toContain(COPY_ONLY);
  expect(html({ copy: true })).not.toContain('signed by hand');
});

it('prints typed markup as text', () => {
  const content = { ...SIGNED, medication: { ...SIGNED.medication, directions: 'If pain <b>3</b>' } };
  expect(html({ content })).not.toContain('<b>');
});

it('gives each of several prescriptions a sheet and a line to sign on', () => {
  const original = { content: SIGNED, copy: false, failure: null };
  const sheets = printoutHtml([original, original], 'America/New_York').split('<article>').slice(1);
  expect(sheets.map((sheet) => sheet.includes('signed by hand'))).toEqual([true, true]);
});
