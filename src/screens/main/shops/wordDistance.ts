/** No phone knows where it is more exactly than this many metres. */
const STEP = 5;

/** The figure and unit at the end of a row: 45 m, 1.8 km, 830 km. */
export function wordDistance(
  metres: number | undefined,
): { numeral: string; note: string } | undefined {
  if (metres === undefined) return undefined;
  const rounded = Math.max(STEP, Math.round(metres / STEP) * STEP);
  if (rounded < 1000) return { numeral: String(rounded), note: 'm' };
  return { numeral: (rounded / 1000).toFixed(rounded < 9950 ? 1 : 0), note: 'km' };
}
