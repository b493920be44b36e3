import { fileURLToPath } from 'node:url';
import { z } from 'zod';

/** The path is the same from this file and from the bundle, dist/server.js. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

const MIN_AUTH_SECRET_LENGTH = 32;

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.string('is required').regex(/^smtps?:\/\/./, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string('is required').includes('@', 'must hold an email address'),
  AUTH_SECRET: z
    .string('is required')
    .min(MIN_AUTH_SECRET_LENGTH, `must have ${MIN_AUTH_SECRET_LENGTH} characters or more`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Throws a ConfigError that names every missing or invalid variable. Empty means unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
    throw new ConfigError(['Invalid environment:', ...problems].join('\n'));
  }
  return result.data;
}
