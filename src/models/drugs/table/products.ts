import { COUGH_AND_COLD } from './coughAndCold';
import type { Product } from './line';
import { OPIOIDS } from './opioids';
import { OTHERS } from './others';
import { SEDATIVES } from './sedatives';
import { STIMULANTS } from './stimulants';

/** When the table was last compared with the NLM and DEA lists. No pharmacist has reviewed it. */
export const TABLE_DATE = '2027-01-05';

export const PRODUCTS: readonly Product[] = [
  ...STIMULANTS,
  ...SEDATIVES,
  ...OPIOIDS,
  ...COUGH_AND_COLD,
  ...OTHERS,
];

/** Combinations that DEA may exempt (21 CFR 1308.32, 1308.34). States differ, so they keep a schedule here. */
export const MAY_BE_EXEMPT: ReadonlySet<string> = new Set([
  'butalbital/acetaminophen',
  'butalbital/acetaminophen/caffeine',
  'chlordiazepoxide/clidinium',
  'estrogens/methyltestosterone',
  'phenobarbital/hyoscyamine/atropine/scopolamine',
]);
