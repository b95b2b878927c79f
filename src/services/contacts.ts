interface PhoneContact {
  name: string;
  phones: string[];
  emails: string[];
}

/** Opens the system's contact picker. Resolves to null if the user cancels. */
export type PickContact = () => Promise<PhoneContact | 'denied' | null>;
