import Contacts from 'react-native-contacts';
import type { ContactBook } from '../src/device/contacts';

export const contactBook: ContactBook = {
  async listEntries() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(({ givenName, familyName, phoneNumbers }) => ({
      name: [givenName, familyName].filter(Boolean).join(' '),
      phoneNumbers: phoneNumbers.map(({ number }) => number),
    }));
  },
};
