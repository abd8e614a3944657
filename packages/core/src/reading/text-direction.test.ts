import { expect, test } from 'vitest';
import { getTextDirection } from './text-direction.ts';

test.each([
  ['English', 'I sit in the chair.', 'ltr'],
  ['Arabic', 'غدًا سأذهب إلى طبيب الأسنان.', 'rtl'],
  ['Hebrew', 'אני יושב על הכיסא.', 'rtl'],
  ['Arabic that starts with a Latin name', 'Sam يجلس.', 'rtl'],
  ['English that starts with an Arabic name', 'ليلى sits with me.', 'ltr'],
  ['text without letters', '1, 2, 3!', 'ltr'],
])('finds the direction of %s', (_kind, text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});
