import { readFileSync } from 'node:fs';

/** Reads a JSON Lines file of this directory, and validates each row with `schema`. */
export function readEvaluationCases<Case>(fileName: string, schema: { parse: (row: unknown) => Case }): Case[] {
  const lines = readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => schema.parse(JSON.parse(line)));
}
