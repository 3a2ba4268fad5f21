import { numberFrom } from '../common/typedNumber';

const FEET_AND_INCHES = /^(\d)\s*(?:['’′]|ft\.?)\s*((?:1[01]|\d)(?:\.\d*)?)?\s*(?:["”″]|''|in\.?)?$/i;

const UNIT_SPELLINGS: Record<string, RegExp> = {
  '%': /%$/,
  '/10': /\/\s*10$/,
  '/min': /(bpm|\/min)$/i,
  '°F': /°?\s*f$|°$/i,
  '°C': /°?\s*c$|°$/i,
  mmHg: /mmhg$/i,
  lb: /(lbs?\.?|#)$/i,
  kg: /kgs?$/i,
  in: /(["”″]|in\.?)$/i,
  cm: /cm$/i,
};

/** Reads `98%`, `154 lbs` and `5'6"` as a number in the field's unit. Any other unit makes it NaN. */
export function vitalFromTyped(typed: string, unit: string): number | null {
  const text = typed.trim();
  const [, feet, inches = '0'] = (unit === 'in' && FEET_AND_INCHES.exec(text)) || [];
  if (feet) return Number(feet) * 12 + Number(inches);
  return numberFrom(text.replace(UNIT_SPELLINGS[unit] ?? '', '') || text);
}
