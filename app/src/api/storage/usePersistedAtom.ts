import { noop } from 'es-toolkit';
import { useStore, type PrimitiveAtom } from 'jotai';
import { useEffect } from 'react';
import { useAccountStorage } from './AccountStorageContext';
import type { DocumentFormat } from './documents';

/** Restores `atom` from the account's document, and saves each change. Call it once for an atom. */
export function usePersistedAtom<Value>(atom: PrimitiveAtom<Value>, format: DocumentFormat): void {
  const atomStore = useStore();
  const storage = useAccountStorage();

  useEffect(() => {
    const initialValue = atomStore.get(atom);
    // After a failed read or write, the value still lives in memory.
    storage.readDocument<Value>(format).then((storedValue) => {
      const isUnchanged = atomStore.get(atom) === initialValue;
      if (storedValue !== undefined && isUnchanged) atomStore.set(atom, storedValue);
    }, noop);
    return atomStore.sub(atom, () => {
      storage.writeDocument(format, atomStore.get(atom)).catch(noop);
    });
  }, [atom, atomStore, format, storage]);
}
