/** Values are as the address book stores them, not normalized. */
export interface AddressBookEntry {
  id: string;
  name: string | null;
  company: string | null;
  emails: string[];
  /** Mobile numbers come first. */
  phones: string[];
}

export interface AddressBook {
  /** Call only after the contacts permission is granted or limited. */
  listEntries(): Promise<AddressBookEntry[]>;
  /** Lets a user who gave limited access on iOS choose more entries. */
  extendLimitedAccess(): Promise<void>;
}
