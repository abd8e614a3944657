import { join } from 'node:path';
import { FakePictureMaker } from '@social-story/dev-server/fake-picture-maker.ts';
import { startProcess } from '@social-story/test/server/start-process.ts';
import {
  createPublication,
  createTemplateFixture,
  listOwnTemplateStates,
  listTemplateTitles,
  publishTemplate,
  reportFromNewAccounts,
  reportTemplate,
  type TemplateFixture,
} from '@social-story/test/server/template-requests.ts';
import { dumpDatabase } from '@social-story/test/server/test-storage.ts';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createModerationCommand } from './command.ts';

async function runCommand({ server }: TemplateFixture, ...args: string[]): Promise<string> {
  const lines: string[] = [];
  const command = createModerationCommand({
    ...server,
    moderatorName: 'moderator',
    writeLine: (line) => lines.push(line),
  });
  await command.parseAsync(args, { from: 'user' });
  return lines.join('\n');
}

test('the entry point lists the queue', async () => {
  const fixture = await createTemplateFixture();
  await publishTemplate(fixture.author, { title: 'Not reported' });
  await reportFromNewAccounts(fixture, 3);

  const { output, waitForExit } = startProcess('apps/server/src/moderate.ts', {
    DATABASE_URL: fixture.server.databaseUrl,
  });

  expect(await waitForExit()).toBe(0);
  expect(output.stdout).toBe(
    `Reported templates: 1\n  ${fixture.template.id}  hidden  reports: 3  The dentist\nReported drafts and pictures: 0\n`,
  );
});

test('the entry point names an unknown id', async () => {
  const { server } = await createTemplateFixture();

  const { output, waitForExit } = startProcess('apps/server/src/moderate.ts', { DATABASE_URL: server.databaseUrl }, [
    'remove',
    'abc',
  ]);

  expect(await waitForExit()).toBe(1);
  expect(output.stderr).toBe('id abc not found\n');
});

test('show prints the reported text even after the author replaced it', async () => {
  const fixture = await createTemplateFixture({ text: 'The reported text.' });
  await reportFromNewAccounts(fixture, 1);
  await publishTemplate(fixture.author, { storyId: fixture.template.storyId, text: 'The new text.' });

  const output = await runCommand(fixture, 'show', fixture.template.id);

  expect(output).toMatch(/The new text.*unsafe {2}unresolved.*The reported text/s);
});

test.each(['queue', 'show'])('%s escapes terminal control sequences', async (commandName) => {
  const fixture = await createTemplateFixture({ title: 'A\u001b[2J\u009b\r\n\u202eB' });
  await reportFromNewAccounts(fixture, 1);

  const output = await runCommand(fixture, commandName, ...(commandName === 'show' ? [fixture.template.id] : []));

  expect(output).toContain(String.raw`A\u{1b}[2J\u{9b}\u{d}\u{a}\u{202e}B`);
});

describe('a restored template', () => {
  test('is not hidden again by the same reports', async () => {
    const fixture = await createTemplateFixture();
    const reporters = await reportFromNewAccounts(fixture, 3);
    await runCommand(fixture, 'restore', fixture.template.id);

    await Promise.all(reporters.map((reporter) => reportTemplate(reporter, fixture.template.id)));
    await reportFromNewAccounts(fixture, 2);

    expect(await listTemplateTitles(fixture.reader)).toEqual(['The dentist']);
  });

  test('is hidden by three new reports', async () => {
    const fixture = await createTemplateFixture();
    await reportFromNewAccounts(fixture, 3);
    await runCommand(fixture, 'restore', fixture.template.id);

    await reportFromNewAccounts(fixture, 3);

    expect(await listOwnTemplateStates(fixture.author)).toEqual(['hidden']);
  });

  test('stays withdrawn if its author withdrew it', async () => {
    const fixture = await createTemplateFixture();
    await reportFromNewAccounts(fixture, 3);
    await fixture.author.delete(`/templates/${fixture.template.id}`);

    await runCommand(fixture, 'restore', fixture.template.id);

    expect(await listOwnTemplateStates(fixture.author)).toEqual(['withdrawn']);
  });
});

test('a removed template stays removed when its story is published again', async () => {
  const fixture = await createTemplateFixture();
  await runCommand(fixture, 'remove', fixture.template.id);

  await publishTemplate(fixture.author, { storyId: fixture.template.storyId, text: 'I wait.' });

  expect(await listOwnTemplateStates(fixture.author)).toEqual(['removed']);
  expect(await listTemplateTitles(fixture.reader)).toEqual([]);
});

test("ban removes all of the author's templates and refuses new ones", async () => {
  const fixture = await createTemplateFixture();
  await publishTemplate(fixture.author);

  await runCommand(fixture, 'ban', fixture.template.id);

  expect(await listTemplateTitles(fixture.reader)).toEqual([]);
  expect((await fixture.author.post('/templates', createPublication())).body).toMatchObject({ code: 'author_banned' });
});

test.each(['restore', 'remove', 'ban'])('%s is recorded and empties the queue', async (action) => {
  const fixture = await createTemplateFixture();
  await reportFromNewAccounts(fixture, 3);

  await runCommand(fixture, action, fixture.template.id, '--note', 'Reviewed');

  expect(await runCommand(fixture, 'show', fixture.template.id)).toContain(
    `2027-01-04T09:00:00.000Z  ${action}  moderator  Reviewed`,
  );
  expect(await runCommand(fixture, 'queue')).toContain('Reported templates: 0');
});

describe('a reported picture', () => {
  async function reportPicture(fixture: TemplateFixture): Promise<string> {
    const imageBase64 = (await new FakePictureMaker().makePicture()).toString('base64');
    await fixture.reader.post('/generation-reports', {
      kind: 'picture',
      reason: 'unsafe',
      text: 'A park',
      imageBase64,
    });
    return (await runCommand(fixture, 'queue')).match(/(\S+) {2}picture {2}unsafe/)?.[1] ?? '';
  }

  test('is shown with its prompt and saved to a file', async () => {
    const fixture = await createTemplateFixture();
    const outputPath = join(fixture.server.mediaDirectory, 'report.jpg');

    const output = await runCommand(fixture, 'show-report', await reportPicture(fixture), '--output', outputPath);

    expect(output).toBe('Reported picture: unsafe\n  A park');
    expect(await sharp(outputPath).metadata()).toMatchObject({ format: 'jpeg' });
  });

  test('is erased when its report is closed', async () => {
    const fixture = await createTemplateFixture();

    await runCommand(fixture, 'close-report', await reportPicture(fixture));

    expect(await dumpDatabase(fixture.server)).not.toContain('A park');
  });
});
