import type { ContactBook } from '../../../app/src/device/contacts';
import { demoPeople } from '../../seed/demoPeople';

/** Every demo account that signs in by phone. */
export const contactBook: ContactBook = {
  listEntries: () =>
    Promise.resolve(
      Object.values(demoPeople)
        .filter(({ contact }) => contact.startsWith('+'))
        .map(({ displayName, contact }) => ({ name: displayName, phoneNumbers: [contact] })),
    ),
};
