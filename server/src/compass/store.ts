import type { CompassTip, Pattern } from '@leeward/domain';

/** An `open` invite is expired once `expiresAt` has passed. */
export type InviteStatus = 'open' | 'accepted' | 'revoked';

export type Invite = { code: string; inviterId: string; status: InviteStatus; createdAt: Date; expiresAt: Date };

/** One person's side of a link. `partnerId` is null once the link has ended or the partner's account is deleted. */
export type Link = { userId: string; partnerId: string | null; createdAt: Date };

export type CompassQueries = {
  findInvite: (code: string) => Promise<Invite | undefined>;
  findOpenInvite: (inviterId: string) => Promise<Invite | undefined>;
  /** Returns false if the code is taken. */
  insertInvite: (invite: Invite) => Promise<boolean>;
  closeOpenInvite: (inviterId: string, status: Exclude<InviteStatus, 'open'>) => Promise<void>;
  findLink: (userId: string) => Promise<Link | undefined>;
  saveLink: (link: Link) => Promise<void>;
  deleteLink: (userId: string) => Promise<void>;
};

export type CompassStore = Pick<CompassQueries, 'findInvite' | 'findOpenInvite' | 'findLink'> & {
  /** Runs `callback` atomically. No other call for any of `userIds` runs at the same time, on any instance. */
  runWithUsersLocked: <Result>(
    userIds: string[],
    callback: (queries: CompassQueries) => Promise<Result>
  ) => Promise<Result>;
  /** The tips for a reader with `patternA` whose partner has `patternB`, in every locale. */
  listTips: (patternA: Pattern, patternB: Pattern) => Promise<CompassTip[]>;
  addCatalogueTips: (tips: CompassTip[]) => Promise<void>;
};
