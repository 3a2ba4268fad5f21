import { formatNumber } from '../common/formats';
import type { ClinicalItem } from './clinicalItem';

type Range = readonly [low: number, high: number];

export interface VitalType {
  title: string;
  /** LOINC codes; the first is the one written here. */
  codes: readonly [string, ...string[]];
  names: RegExp;
  /** The first is the usual one in an American practice, and the unit of the two ranges. */
  units: readonly [string, ...string[]];
  /** Outside this a reading is more likely a slip than true, and needs confirming. */
  plausible: Range;
  /** Outside this a reading is refused. */
  possible: Range;
}

export const VITALS = {
  blood_pressure: {
    title: 'Blood pressure',
    codes: ['85354-9', '55284-4', '35094-2'],
    names: /^(bp$|blood pressure)/,
    units: ['mmHg'],
    plausible: [70, 230],
    possible: [10, 400],
  },
  pulse: {
    title: 'Pulse',
    codes: ['8867-4'],
    names: /^(pulse( rate)?|heart rate|hr)$/,
    units: ['/min'],
    plausible: [35, 190],
    possible: [1, 400],
  },
  temperature: {
    title: 'Temperature',
    codes: ['8310-5', '8331-1'],
    names: /^((body|oral) )?temp(erature)?$/,
    units: ['°F', '°C'],
    plausible: [94, 106],
    possible: [50, 120],
  },
  respiration: {
    title: 'Respiratory rate',
    codes: ['9279-1'],
    names: /^(respiratory rate|respirations?|rr)$/,
    units: ['/min'],
    plausible: [6, 60],
    possible: [1, 150],
  },
  oxygen: {
    title: 'Oxygen saturation',
    codes: ['59408-5', '2708-6', '2710-2'],
    names: /^(oxygen saturation|spo2|o2 sat|pulse ox)/,
    units: ['%'],
    plausible: [80, 100],
    possible: [1, 100],
  },
  weight: {
    title: 'Weight',
    codes: ['29463-7', '3141-9'],
    names: /^(body )?weight$/,
    units: ['lb', 'kg'],
    plausible: [4, 550],
    possible: [0.4, 1500],
  },
  height: {
    title: 'Height',
    codes: ['8302-2', '8306-3'],
    names: /^(body )?(height|length)$/,
    units: ['in', 'cm'],
    plausible: [17, 86],
    possible: [5, 110],
  },
  pain: {
    title: 'Pain score',
    codes: ['72514-3'],
    names: /^pain (score|severity)/,
    units: ['/10'],
    plausible: [0, 10],
    possible: [0, 10],
  },
} as const satisfies Record<string, VitalType>;

export type VitalName = keyof typeof VITALS;
export const VITAL_NAMES = Object.keys(VITALS) as VitalName[];

/** The LOINC codes under which sources send the two halves of a blood pressure. */
export const SYSTOLIC_CODE = '8480-6';
export const DIASTOLIC_CODE = '8462-4';

/** Which vital sign an item measures, by its code or else its title. */
export function vitalNameOf({ code, title }: { code?: string | null; title: string }): VitalName | undefined {
  return (
    VITAL_NAMES.find((name) => VITALS[name].codes.some((known) => known === code)) ??
    VITAL_NAMES.find((name) => VITALS[name].names.test(title.toLowerCase()))
  );
}

const UNIT_SPELLINGS: [string, RegExp][] = [
  ['mmHg', /^mm ?\[?hg\]?$/],
  ['/min', /^((\{?(beats|breaths|count)\}?|1)?\/min(ute)?|bpm)$/],
  ['°F', /^(\[?deg ?f\]?|°? ?f|fahrenheit)$/],
  ['°C', /^(cel|deg ?c|°? ?c|celsius)$/],
  ['lb', /^(\[lb_av\]|lbs?|pounds?)$/],
  ['kg', /^(kgs?|kilograms?)$/],
  ['in', /^(\[in_(i|us)\]|in|inch(es)?)$/],
  ['cm', /^(cm|centimeters?)$/],
  ['kg/m²', /^kg\/m\^?2$/],
];

/** A unit as clinicians write it: UCUM's `[lb_av]` is `lb`. One that is not known stays as it is. */
export function displayUnit(unit: string): string {
  const lower = unit.trim().toLowerCase();
  // Braces hold a UCUM annotation such as {score}, which is no unit.
  return UNIT_SPELLINGS.find(([, pattern]) => pattern.test(lower))?.[0] ?? unit.replace(/\{.*?\}/g, '');
}

// What turns a reading in a metric unit into the type's first unit: times scale, plus offset.
const METRIC: Record<string, { scale: number; offset: number } | undefined> = {
  kg: { scale: 1 / 0.45359237, offset: 0 },
  cm: { scale: 1 / 2.54, offset: 0 },
  '°C': { scale: 1.8, offset: 32 },
};

/** Converts between two units of one vital sign, for ranges and trends. What is stored is never converted. */
export function convertVital(value: number, from: string, to: string): number {
  if (from === to) return value;
  const [source, target] = [METRIC[from], METRIC[to]];
  const usual = source ? value * source.scale + source.offset : value;
  return target ? (usual - target.offset) / target.scale : usual;
}

export type Reading = Partial<Pick<ClinicalItem, 'value' | 'diastolic' | 'unit'>>;

/** `154 lb`, `128/82 mmHg`, `97%`; number and unit never part at a line's end. */
export function formatReading({ value, diastolic, unit }: Reading): string | null {
  if (value === null || value === undefined) return null;
  const numbers = [value, diastolic].filter((part) => typeof part === 'number').map(formatNumber);
  const shown = displayUnit(unit ?? '');
  return numbers.join('/') + (/^(%|\/|$)/.test(shown) ? shown : `\u00a0${shown}`);
}
