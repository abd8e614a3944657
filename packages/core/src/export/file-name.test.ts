import { expect, test } from 'vitest';
import { createFileName } from './file-name.ts';

test.each([
  ["Zoë's first day", "Zoë's first day.pdf"],
  ['Home/school: what now?', 'Home school what now.pdf'],
  ['../../secret', 'secret.pdf'],
  ['100% #1 [fun]', '100 1 fun.pdf'],
  ['I ❤️ swimming 🏊', 'I swimming.pdf'],
  ['زيارة الطبيب', 'زيارة الطبيب.pdf'],
  ['🦷...', 'Story.pdf'],
])('names the file of %j %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});
