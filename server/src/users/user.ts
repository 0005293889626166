import { randomUUID } from 'node:crypto';
import { LOCALES, type User } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import { createEnumSchema, createNullableSchema, dateTimeSchema } from '../http/schemas';

import type { UserRecord } from './store';

export type NewUser = Pick<UserRecord, 'email' | 'displayName' | 'locale' | 'passwordHash'>;

export const userSchema = Type.Object({
  id: Type.String(),
  email: Type.String(),
  displayName: Type.String(),
  locale: createEnumSchema(LOCALES),
  createdAt: dateTimeSchema,
  dailyReminderTime: createNullableSchema(Type.String()),
  pushToken: createNullableSchema(Type.String()),
  isPremium: Type.Boolean(),
  premiumExpiresAt: createNullableSchema(dateTimeSchema),
  hasPassword: Type.Boolean()
});

export const createUserRecord = ({ email, displayName, locale, passwordHash }: NewUser, now: Date): UserRecord => ({
  id: randomUUID(),
  email,
  displayName,
  locale,
  passwordHash,
  dailyReminderTime: null,
  premiumExpiresAt: null,
  createdAt: now
});

export const toUser = (record: UserRecord, now: Date): User => ({
  id: record.id,
  email: record.email,
  displayName: record.displayName,
  locale: record.locale,
  createdAt: record.createdAt.toISOString(),
  dailyReminderTime: record.dailyReminderTime,
  pushToken: null,
  isPremium: record.premiumExpiresAt !== null && record.premiumExpiresAt > now,
  premiumExpiresAt: record.premiumExpiresAt?.toISOString() ?? null,
  hasPassword: record.passwordHash !== null
});
