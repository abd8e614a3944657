import { userInfo } from 'node:os';
import { databaseConfigSchema, loadEnvironment, parseEnvironment } from './config.ts';
import { connectDatabase } from './db/connect-database.ts';
import { createModerationCommand } from './modules/moderation/command.ts';
import { exitOnStartupError } from './process/startup-error.ts';

async function runModerationCommand(): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, loadEnvironment());
  const pool = await connectDatabase(DATABASE_URL);
  const command = createModerationCommand({
    pool,
    clock: { now: () => new Date() },
    moderatorName: userInfo().username,
    writeLine: console.log,
  });
  await command.parseAsync();
  await pool.end();
}

await runModerationCommand().catch(exitOnStartupError);
