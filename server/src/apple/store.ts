export type AppleAccount = { subject: string; userId: string; refreshToken: string };

export type AppleAccountStore = {
  findUserId: (subject: string) => Promise<string | undefined>;
  listByUser: (userId: string) => Promise<AppleAccount[]>;
  upsert: (account: AppleAccount) => Promise<void>;
};
