// The prefix keeps generated numbers apart from those of a system that is imported later.
export const CHART_PREFIX = 'P-';
export const CHART_DIGITS = 7;

/** `P-0000123`. */
export function generatedChartNumber(serial: number | string): string {
  return CHART_PREFIX + String(serial).padStart(CHART_DIGITS, '0');
}
