import { atom, useSetAtom } from 'jotai';
import { useNavigation } from '../../navigation/navigation';
import type { EditablePhoto } from './blurSpots';

/** The blur editor's input. It is passed in an atom, since route parameters must be serializable. */
export interface BlurSession {
  /** One photo, or A and B. */
  photos: EditablePhoto[];
  confirmLabel: string;
  onChange?: (photo: EditablePhoto) => void;
  /** Called once the editor has closed by its main button. */
  onConfirm?: (photo: EditablePhoto) => void;
}

export const blurSessionAtom = atom<BlurSession | null>(null);

export function useOpenBlurEditor(): (session: BlurSession, photoIndex: number) => void {
  const setSession = useSetAtom(blurSessionAtom);
  const { openScreen } = useNavigation();
  return (session, photoIndex) => {
    setSession(session);
    openScreen({ name: 'blurEditor', photoIndex });
  };
}
