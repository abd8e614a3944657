import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './process/startup-error.ts';

type Environment = Record<string, string | undefined>;

const MIN_SECRET_KEY_LENGTH = 32;

function isAuthorityCertificate(content: Buffer): boolean {
  try {
    return new X509Certificate(content).ca;
  } catch {
    return false;
  }
}

const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const filePathSchema = z
  .string()
  .refine((path) => existsSync(path) && statSync(path).isFile(), 'the file does not exist');
const fileSchema = filePathSchema.transform((path) => readFileSync(path));
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'expected IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal"',
);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
});

const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema,
  SECRET_KEY: z.string().min(MIN_SECRET_KEY_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string(),
  TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).optional(),
});

const aiConfigSchema = z
  .object({
    AI_BASE_URL: httpUrlSchema,
    AI_PROVIDER_NAME: z.string(),
    AI_API_KEY: z.string().optional(),
    AI_TEXT_MODEL: z.string().optional(),
    AI_IMAGE_MODEL: z.string().optional(),
  })
  .refine((config) => config.AI_TEXT_MODEL ?? config.AI_IMAGE_MODEL, { path: ['AI_TEXT_MODEL'] });
export type AiConfig = z.infer<typeof aiConfigSchema>;

const appStoreConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_FILE: fileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: listSchema.pipe(
    z.array(fileSchema.refine(isAuthorityCertificate, 'expected a CA certificate')),
  ),
});
export type AppStoreConfig = z.infer<typeof appStoreConfigSchema>;

const playConfigSchema = z.object({
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_SERVICE_ACCOUNT_FILE: filePathSchema,
  PLAY_NOTIFICATION_ACCOUNT: z.email(),
});
export type PlayConfig = z.infer<typeof playConfigSchema>;

export interface Config extends z.infer<typeof serverConfigSchema> {
  ai?: AiConfig;
  appStore?: AppStoreConfig;
  play?: PlayConfig;
}

/** The process's variables, and those of `.env` in the working directory that the process lacks. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return process.env;
}

/** An empty variable counts as unset. The error names each invalid variable and never its value. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
}

export function readPort(environment: Environment, name: string): number | undefined {
  return parseEnvironment(z.object({ [name]: portSchema.optional() }), environment)[name];
}

/** A group is either absent or complete. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> | undefined {
  const isPresent = Object.keys(schema.shape).some((name) => environment[name]);
  return isPresent ? parseEnvironment(schema, environment) : undefined;
}

export function readConfig(environment: Environment): Config {
  return {
    ...parseEnvironment(serverConfigSchema, environment),
    ai: parseOptionalGroup(aiConfigSchema, environment),
    appStore: parseOptionalGroup(appStoreConfigSchema, environment),
    play: parseOptionalGroup(playConfigSchema, environment),
  };
}
