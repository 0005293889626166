import { displayNameSchema, type Locale, MAX_DISPLAY_NAME_LENGTH } from '@leeward/domain';

import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { UserRecord } from '../users/store';
import { createUserRecord } from '../users/user';

type AppleProfile = { subject: string; verifiedEmail: string | null; displayName: string | null; locale: Locale };

/** Reads the first name from Apple's `user` field, which is unsigned and sent with the first authorization only. */
export const parseAppleDisplayName = (userJson: string | undefined): string | null => {
  try {
    return displayNameSchema.validateSync(JSON.parse(userJson ?? '').name.firstName);
  } catch {
    return null;
  }
};

/** Matches on Apple's subject first. Only an address that Apple has verified can join or create an account. */
export const findOrCreateAppleUser = async (
  { stores, clock }: ServerContext,
  { subject, verifiedEmail: email, displayName, locale }: AppleProfile
): Promise<UserRecord> => {
  const linkedUserId = await stores.appleAccounts.findUserId(subject);
  const linkedUser = linkedUserId && (await stores.users.findById(linkedUserId));
  if (linkedUser) return linkedUser;
  if (!email) throw new ApiError(403, 'apple_email_unverified', 'Apple did not provide a verified e-mail address.');

  const fallbackName = email.replace(/@.*/, '').slice(0, MAX_DISPLAY_NAME_LENGTH);
  const fields = { email, displayName: displayName ?? fallbackName, locale, passwordHash: null };
  const newUser = createUserRecord(fields, clock.now());
  if (await stores.users.insert(newUser)) return newUser;

  const existingUser = await stores.users.findByEmail(email);
  if (!existingUser) throw new ApiError(409, 'conflict', 'The account was deleted during the sign-in.');
  return existingUser;
};
