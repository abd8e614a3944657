import { expect, test } from 'vitest';
import { formatInviteCode, normalizeInviteCode } from './invite-code.ts';

test.each(['AB01-EFGH', 'ab01efgh', ' ab01 efgh\n', 'AB01–EFGH', 'ABOl-EFGH', 'ABoI-EFGH', 'ＡＢ０１ＥＦＧＨ'])(
  'normalizes %j to AB01EFGH',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('AB01EFGH');
  },
);

test('formats a code in groups of four', () => {
  expect(formatInviteCode('abcdefghjkmnpqrs')).toBe('ABCD-EFGH-JKMN-PQRS');
});
