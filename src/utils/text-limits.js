/** The server's limits, in code points. */
export const TEXT_LIMITS = { short: 200, location: 500, notes: 5000, letter: 20000 };

export function countCodePoints(text) {
  return Array.from(text).length;
}
