import { writeFile } from 'node:fs/promises';
import { idSchema } from '@social-story/core/api/id-schema.ts';
import { Command } from 'commander';
import type { Pool } from 'pg';
import type { Clock } from '../../context.ts';
import { createDatabase, type Database } from '../../db/database.ts';
import { findTemplate } from '../templates/queries.ts';
import { findGenerationReport } from './queries.ts';
import { banAuthor, closeGenerationReport, removeTemplate, restoreTemplate } from './service.ts';
import { describeQueue, describeTemplate, escapeForTerminal } from './views.ts';

interface ModerationDependencies {
  pool: Pool;
  clock: Clock;
  moderatorName: string;
  writeLine: (line: string) => void;
}

const TEMPLATE_DECISIONS = [
  { name: 'restore', description: 'allow a template and resolve its reports', applyDecision: restoreTemplate },
  { name: 'remove', description: 'remove a template from Discover', applyDecision: removeTemplate },
  {
    name: 'ban',
    description: "remove all templates of a template's author, and refuse new ones",
    applyDecision: banAuthor,
  },
];

const NOTE_OPTION = ['--note <text>', 'recorded with the decision', ''] as const;

export function createModerationCommand({ pool, clock, moderatorName, writeLine }: ModerationDependencies): Command {
  const db = createDatabase(pool);
  const program = new Command('moderate').description('Review reported templates, drafts and pictures.');

  function printLines(lines: string[]): void {
    lines.forEach((line) => writeLine(escapeForTerminal(line)));
  }

  async function requireRow<Row>(
    findRow: (db: Database, id: string) => Promise<Row | undefined>,
    id: string,
  ): Promise<Row> {
    const row = idSchema.safeParse(id).success ? await findRow(db, id) : undefined;
    return row ?? program.error(`id ${id} not found`);
  }

  program
    .command('queue', { isDefault: true })
    .description('list what awaits a decision')
    .action(async () => printLines(await describeQueue(db)));

  program
    .command('show <templateId>')
    .description('show a template with its reports and decisions')
    .action(async (templateId: string) =>
      printLines(await describeTemplate(db, await requireRow(findTemplate, templateId))),
    );

  for (const { name, description, applyDecision } of TEMPLATE_DECISIONS) {
    program
      .command(`${name} <templateId>`)
      .description(description)
      .option(...NOTE_OPTION)
      .action(async (templateId: string, { note }: { note: string }) => {
        await applyDecision(pool, await requireRow(findTemplate, templateId), {
          moderatorName,
          note,
          createdAt: clock.now(),
        });
        printLines([`Recorded: ${name} ${templateId}`]);
      });
  }

  program
    .command('show-report <reportId>')
    .description('show a reported draft or picture')
    .option('--output <path>', 'write the picture to this JPEG file')
    .action(async (reportId: string, { output }: { output?: string }) => {
      const { kind, reason, text, picture } = await requireRow(findGenerationReport, reportId);
      printLines([`Reported ${kind}: ${reason}`, ...text.split('\n').map((line) => `  ${line}`)]);
      if (picture && output) {
        await writeFile(output, picture);
      } else if (picture) {
        printLines(['Pass --output <path> to save the picture.']);
      }
    });

  program
    .command('close-report <reportId>')
    .description('delete a reported draft or picture after review')
    .option(...NOTE_OPTION)
    .action(async (reportId: string, { note }: { note: string }) => {
      await requireRow(findGenerationReport, reportId);
      await closeGenerationReport(pool, reportId, { moderatorName, note, createdAt: clock.now() });
      printLines([`Recorded: close ${reportId}`]);
    });

  return program;
}
