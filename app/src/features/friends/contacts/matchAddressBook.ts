import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { limits, parsePhoneContact, type ApiClient, type Person } from '@pov/contract';
import { chunk, delay } from 'es-toolkit';
import type { AddressBookEntry } from '../../../device/contacts';

/** Parsing and hashing this many numbers takes about 20 ms on Hermes. */
const numbersPerSlice = 100;

export interface ContactMatch {
  person: Person;
  /** The name in the address book. It never leaves the phone. */
  contactName: string;
}

export interface MatchProgress {
  checkedCount: number;
  totalCount: number;
}

interface MatchOptions {
  api: Pick<ApiClient, 'matchContacts'>;
  entries: AddressBookEntry[];
  /** The country in which national numbers are read. */
  country: string;
  /** Checked between slices. Once it returns true, nothing more is sent. */
  isCancelled: () => boolean;
  onProgress: (progress: MatchProgress) => void;
  /** Called once per request, so that a later failure loses no earlier match. */
  onMatches: (matches: ContactMatch[]) => void;
}

/** Null if `phoneNumber` is not a phone number. */
function hashPhoneNumber(phoneNumber: string, country: string): string | null {
  const contact = parsePhoneContact(phoneNumber, country);
  return contact && bytesToHex(sha256(utf8ToBytes(contact.address)));
}

/** Sends the hash of each distinct number in `entries`, and yields to the UI between slices. */
export async function matchAddressBook(options: MatchOptions): Promise<void> {
  const { api, entries, country, isCancelled, onProgress, onMatches } = options;
  const numbers = entries.flatMap(({ name, phoneNumbers }) =>
    phoneNumbers.map((phoneNumber) => ({ name, phoneNumber })),
  );
  const namesByHash = new Map<string, string>();
  let checkedCount = 0;

  for (const batch of chunk(numbers, limits.contactHashesPerRequest)) {
    const hashes: string[] = [];
    for (const slice of chunk(batch, numbersPerSlice)) {
      for (const { name, phoneNumber } of slice) {
        const hash = hashPhoneNumber(phoneNumber, country);
        if (!hash || namesByHash.has(hash)) continue;
        namesByHash.set(hash, name);
        hashes.push(hash);
      }
      checkedCount += slice.length;
      onProgress({ checkedCount, totalCount: numbers.length });
      await delay(0);
      if (isCancelled()) return;
    }
    if (hashes.length === 0) continue;

    const { items } = await api.matchContacts({ hashes });
    onMatches(
      items.map(({ hash, person }) => ({ person, contactName: namesByHash.get(hash) ?? '' })),
    );
  }
}
