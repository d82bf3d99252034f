/** Whole years by the phone's calendar date, negative before birth. 29 February ages on 1 March. */
export function computeAge(birthDate: string, timeMs: number): number {
  const [birthYear = NaN, month = NaN, day = NaN] = birthDate.split('-').map(Number);
  const year = new Date(timeMs).getFullYear();
  const hasHadBirthday = new Date(year, month - 1, day).getTime() <= timeMs;
  return year - birthYear - (hasHadBirthday ? 0 : 1);
}
