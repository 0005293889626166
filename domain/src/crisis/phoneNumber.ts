// Includes the direction marks that surround a number copied from a phone's contacts.
const SEPARATOR_PATTERN = /[\s().\-/\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the `tel:` URL of a number as people write it, or null if `phoneNumber` cannot be dialled. */
export const createPhoneUrl = (phoneNumber: string): string | null => {
  const normalizedNumber = phoneNumber.normalize('NFKC');
  // In "+44 (0)20…" the trunk prefix is not dialled.
  const fullNumber = normalizedNumber.includes('+') ? normalizedNumber.replace('(0)', '') : normalizedNumber;
  const digits = fullNumber.replace(SEPARATOR_PATTERN, '');
  return /^\+?\d{3,}$/.test(digits) ? `tel:${digits}` : null;
};
