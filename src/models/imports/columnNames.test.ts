import { expect, test } from 'vitest';
import { matchColumns } from './columnNames';

test.each([
  ['Home Ph', 'phone'],
  ['Cell Phone #', 'phone'],
  ['Primary Ins.', 'insurance_payer'],
  ['Policy #', 'insurance_member_id'],
  ['Med Rec No', 'chart_number'],
  ['Alerts & Allergies', 'allergies'],
  ['Has allergies', null],
  ['Allergies reviewed', null],
  ['Emergency phone', null],
])('in a list of patients, “%s” is %s', (heading, field) => {
  expect(matchColumns('patients', [heading])).toEqual([field]);
});
