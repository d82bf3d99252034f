import type { Audience, Duration } from '@pov/contract';
import { atomWithReset } from 'jotai/utils';

export interface Draft {
  photos: string[];
  question: string;
  duration: Duration;
  /** Null until the user chooses, when the default for their age applies. */
  audience: Audience | null;
  circleId: string | null;
}

export const draftAtom = atomWithReset<Draft>({
  photos: [],
  question: '',
  duration: '1h',
  audience: null,
  circleId: null,
});
