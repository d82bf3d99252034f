export interface AddressBookEntry {
  name: string;
  /** As the user saved them. */
  phoneNumbers: string[];
}

export interface ContactBook {
  listEntries(): Promise<AddressBookEntry[]>;
}
