// The backend's settings, read from the environment.
import { isIP } from 'node:net';

import * as z from 'zod';

const SECRET_LENGTH = 32;
const LOOPBACK_HOSTS = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const required = { error: 'is missing' };

const secretSchema = z
  .string(required)
  .min(SECRET_LENGTH, `must have ${SECRET_LENGTH} characters or more`);

/** Secrets and tokens travel to these addresses, so only loopback may go without https. */
const secureUrlSchema = z
  .string(required)
  .refine((text) => {
    const url = URL.parse(text);
    if (!url || url.search || url.hash) return false;
    return (
      url.protocol === 'https:' || (url.protocol === 'http:' && LOOPBACK_HOSTS.test(url.hostname))
    );
  }, 'must be an https address without a query (http only on loopback)')
  .transform((text) => text.replace(/\/+$/, ''));

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
}

const listSchema = z.string().transform((text) => text.split(/\s*,\s*/).filter(Boolean));

const commonSettingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  RETURN_URLS: listSchema
    .refine((urls) => urls.every((url) => URL.canParse(url)), 'must list whole links')
    .default(['app://handover']),
  RATE_LIMIT_PER_MIN: wholeNumber(1, 1_000_000_000).default(600),
  TRUST_PROXY: listSchema
    .refine(
      (ranges) => ranges.every((range) => isIP(range.replace(/\/\d{1,3}$/, ''))),
      "must list the proxies' addresses or CIDR ranges"
    )
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  OPERATOR_TIMEOUT_MS: wholeNumber(1, 60_000).default(8000),
  OPERATOR_CONCURRENCY: wholeNumber(1, 10_000).default(64),
});

export const settingsSchema = commonSettingsSchema
  .extend({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    OPERATOR_SITE_URL: secureUrlSchema,
    OPERATOR_API_URL: secureUrlSchema,
    OPERATOR_SECRET: secretSchema,
    BACKOFFICE_SECRET: secretSchema,
  })
  .refine((settings) => settings.OPERATOR_SECRET !== settings.BACKOFFICE_SECRET, {
    path: ['BACKOFFICE_SECRET'],
    error: 'must differ from OPERATOR_SECRET',
  });
export type BackendSettings = z.infer<typeof settingsSchema>;

export const demoSettingsSchema = commonSettingsSchema.extend({
  OPERATOR_SECRET: secretSchema.optional(),
  BACKOFFICE_SECRET: secretSchema.optional(),
  DEMO_NOW: z.iso
    .datetime({ offset: true, error: 'must be an ISO time with its offset' })
    .optional(),
});
export type DemoSettings = z.infer<typeof demoSettingsSchema>;

export const publishSettingsSchema = commonSettingsSchema
  .pick({ PORT: true })
  .extend({ BACKEND_URL: secureUrlSchema.optional(), BACKOFFICE_SECRET: secretSchema });

export const trialSettingsSchema = commonSettingsSchema
  .pick({ PORT: true, RETURN_URLS: true })
  .extend({ BACKEND_URL: secureUrlSchema.optional() });

export const orderTrialSettingsSchema = trialSettingsSchema.extend({
  OPERATOR_API_URL: secureUrlSchema,
  OPERATOR_SECRET: secretSchema,
  OPERATOR_TIMEOUT_MS: commonSettingsSchema.shape.OPERATOR_TIMEOUT_MS,
});

/** Throws with one line per setting at fault. An empty value counts as not set. */
export function readSettings<T>(schema: z.ZodType<T>, env: Record<string, string | undefined>): T {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(lines.join('\n'));
}
