import { limits } from '@pov/contract';

/** By the phone's calendar date. 29 February rolls over to 1 March. */
export function isAdultOn(birthDate: string, timeMs: number): boolean {
  const [year = NaN, month = NaN, day = NaN] = birthDate.split('-').map(Number);
  return new Date(year + limits.adultAge, month - 1, day).getTime() <= timeMs;
}
