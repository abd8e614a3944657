import { randomBytes } from 'node:crypto';
import { dropDatabase, listDatabaseNames, openMigratedDatabase } from '@social-story/dev-server/databases.ts';
import { openJobQueue } from '@social-story/server/jobs/job-queue.ts';
import { exitOnStartupError } from '@social-story/server/process/startup-error.ts';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    /** Also the prefix of the name of every database of this run. */
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const templateDatabaseName = `social_story_test_${randomBytes(6).toString('hex')}`;
  const pool = await openMigratedDatabase(templateDatabaseName).catch(exitOnStartupError);
  const jobQueue = await openJobQueue(pool, console);
  await jobQueue.stop();
  await pool.end();
  project.provide('templateDatabaseName', templateDatabaseName);

  return async function dropTestDatabases() {
    for (const databaseName of await listDatabaseNames()) {
      if (databaseName.startsWith(templateDatabaseName)) {
        await dropDatabase(databaseName);
      }
    }
  };
}
