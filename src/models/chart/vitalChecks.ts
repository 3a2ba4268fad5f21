import {
  convertVital,
  displayUnit,
  formatReading,
  VITALS,
  type Reading,
  type VitalName,
  type VitalType,
} from './vitals';

export interface VitalConcern {
  /** An implausible reading is saved once confirmed; an impossible one never is. */
  level: 'impossible' | 'implausible';
  field: keyof Reading;
  message: string;
}

const PLAUSIBLE_DIASTOLIC = [35, 140] as const;

function outside(value: number, [low, high]: readonly [number, number]): boolean {
  return value < low || value > high;
}

function impossible(field: keyof Reading, message: string): VitalConcern {
  return { level: 'impossible', field, message };
}

/** What is wrong with a reading, or null. The ranges catch slips of the finger; they are not clinical limits. */
export function checkVital(name: VitalName, reading: Reading): VitalConcern | null {
  const type: VitalType = VITALS[name];
  const { value, diastolic } = reading;
  const unit = displayUnit(reading.unit ?? '');
  if (typeof value !== 'number') return impossible('value', 'Enter a number');
  if (!type.units.includes(unit)) return impossible('unit', `${type.title} is in ${type.units.join(' or ')}`);

  const paired = typeof diastolic === 'number';
  if (name !== 'blood_pressure' && paired) return impossible('diastolic', 'Enter one number');
  if (name === 'blood_pressure' && !paired)
    return impossible('diastolic', 'Enter both numbers, as in 128/82');
  if (paired && outside(diastolic, [0, value - 1])) {
    return impossible('diastolic', 'The diastolic number must be the lower one');
  }

  const usual = convertVital(value, unit, type.units[0]);
  const shown = (): string => `${type.title} of ${formatReading(reading)}`;
  if (outside(usual, type.possible)) return impossible('value', `${shown()} is not possible`);
  if (outside(usual, type.plausible) || (paired && outside(diastolic, PLAUSIBLE_DIASTOLIC))) {
    return { level: 'implausible', field: 'value', message: `${shown()} is unusual` };
  }
  return null;
}
