/** Null when nothing is typed, and NaN for text that is no number. */
export function numberFrom(typed: string): number | null {
  if (typed.trim() === '') return null;
  // A comma is taken only as a thousands mark: "1,5" must not become a quantity of 15.
  return /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d*)?$/.test(typed.trim()) ? Number(typed.replaceAll(',', '')) : NaN;
}
