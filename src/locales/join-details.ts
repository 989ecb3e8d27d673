/** "Terra Wild HD · 52 min". Leaves out the unknown values. */
export function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
