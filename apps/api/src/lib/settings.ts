import { resolve } from 'node:path';
import { emailSchema } from '@buddy/core';
import envPaths from 'env-paths';
import { z } from 'zod';
import { StartFailure } from './start-failure';

function commaSeparated<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const APPLE_SETTINGS = ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;
const NOT_A_PORT = 'must be a whole number from 0 to 65535';

const settingsSchema = z
  .object({
    PORT: z.coerce
      .number(NOT_A_PORT)
      .int(NOT_A_PORT)
      .min(0, NOT_A_PORT)
      .max(65_535, NOT_A_PORT)
      .default(4280),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default(() => envPaths('dog-walking-buddy', { suffix: '' }).data)
      .transform((folder) => resolve(folder))
      .refine(
        (folder) => !folder.split(/[\\/]/).includes('node_modules'),
        'must not be inside node_modules, which an install can wipe',
      ),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
    MODERATOR_EMAILS: commaSeparated(emailSchema),
    CONTACT_EMAIL: emailSchema.optional(),
    MAPBOX_TOKEN: z
      .string()
      .startsWith('pk.', 'must be a public token (pk.…), because every app receives it')
      .optional(),
    TRUSTED_PROXIES: commaSeparated(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
        'must list addresses, CIDR ranges, loopback, linklocal or uniquelocal',
      ),
    ),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .overwrite((key) => key.replaceAll('\\n', '\n'))
      .startsWith('-----BEGIN PRIVATE KEY-----', 'must be the text of the .p8 file')
      .optional(),
    GOOGLE_CLIENT_IDS: commaSeparated(z.string()),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .check(({ value: given, issues }) => {
    const need = (name: keyof typeof given, reason: string): void => {
      if (!given[name]) issues.push({ code: 'custom', path: [name], message: reason, input: undefined });
    };
    if (given.SMTP_URL) need('MAIL_FROM', 'is needed with SMTP_URL');
    if (APPLE_SETTINGS.some((name) => given[name])) {
      for (const name of APPLE_SETTINGS) need(name, 'is needed with the other APPLE_ settings');
    }
  });

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** A blank variable counts as unset, which is how compose files pass one that was left out. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new StartFailure(['These settings need fixing:', ...problems].join('\n'));
}
