export const INVITE_CODE_LENGTH = 6;
export const INVITE_TTL_DAYS = 7;

/** Omits characters that look alike: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

const CODE_IN_LINK = /join\/(\w+)/i;

/** Accepts a code in any case and with separators, or a pasted invitation that contains the link. */
export const normalizeInviteCode = (text: string): string =>
  (CODE_IN_LINK.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
