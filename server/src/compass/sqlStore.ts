import { and, eq } from 'drizzle-orm';

import { insertCatalogueEntries } from '../catalogue/insertCatalogueEntries';
import { type Database, runTransaction, type Transaction } from '../database/connection';
import { lockUsers } from '../users/lockUsers';

import { compassTips, invites, links } from './schema';
import type { CompassQueries, CompassStore } from './store';

const isOpenInviteOf = (inviterId: string) => and(eq(invites.inviterId, inviterId), eq(invites.status, 'open'));

const createQueries = (executor: Database | Transaction): CompassQueries => ({
  findInvite: async (code) => (await executor.select().from(invites).where(eq(invites.code, code)))[0],
  findOpenInvite: async (inviterId) => (await executor.select().from(invites).where(isOpenInviteOf(inviterId)))[0],
  insertInvite: async (invite) => (await executor.insert(invites).values(invite).onConflictDoNothing()).rowCount === 1,
  closeOpenInvite: async (inviterId, status) => {
    await executor.update(invites).set({ status }).where(isOpenInviteOf(inviterId));
  },
  findLink: async (userId) => (await executor.select().from(links).where(eq(links.userId, userId)))[0],
  saveLink: async (link) => {
    await executor.insert(links).values(link).onConflictDoUpdate({ target: links.userId, set: link });
  },
  deleteLink: async (userId) => {
    await executor.delete(links).where(eq(links.userId, userId));
  }
});

export const createSqlCompassStore = (database: Database): CompassStore => ({
  ...createQueries(database),

  runWithUsersLocked: (userIds, callback) =>
    runTransaction(database, async (transaction) => {
      await lockUsers(transaction, userIds);
      return callback(createQueries(transaction));
    }),

  listTips: (patternA, patternB) =>
    database
      .select()
      .from(compassTips)
      .where(and(eq(compassTips.patternA, patternA), eq(compassTips.patternB, patternB)))
      .orderBy(compassTips.id),

  addCatalogueTips: (entries) => insertCatalogueEntries(database, { kind: 'compass_tip', table: compassTips, entries })
});
