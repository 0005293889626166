import { normalizeInviteCode } from './inviteCode';

test.each(['k7m4xp', ' K7M 4XP\n', 'k7m-4xp', 'Ｋ７Ｍ４ＸＰ', 'Join me with the code K7M4XP: leeward://join/K7M4XP'])(
  'normalizes %j',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('K7M4XP');
  }
);
