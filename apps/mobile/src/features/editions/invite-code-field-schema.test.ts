import { inviteCodeFieldSchema } from './invite-code-field-schema.ts';

test.each([
  'abcd efgh–jkmn-pqrs ',
  'socialstory://invite/ABCD-EFGH-JKMN-PQRS',
  'Join my story: https://example.com/invites/ABCDEFGHJKMNPQRS?utm=1\n\nOr enter this code.',
])('reads the code in %j', (text) => {
  expect(inviteCodeFieldSchema.parse(text)).toBe('ABCDEFGHJKMNPQRS');
});

test('names the length of a code that is too short', () => {
  expect(() => inviteCodeFieldSchema.parse('ABCD')).toThrow('16 letters and numbers');
});
