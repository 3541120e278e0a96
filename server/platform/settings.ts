import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './errors';

const wholeNumberSchema = z.coerce.number('expected a number').int().min(0);

const webUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
  .overwrite(url => url.replace(/\/+$/, ''));

const urlWithScheme = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `expected a URL like ${example}` });

const listSchema = z
  .string()
  .transform((text): string[] => text.match(/[^\s,]+/g) ?? [])
  .default([]);

const lettersSchema = (count: number, example: string) =>
  z
    .string()
    .toUpperCase()
    .regex(new RegExp(`^[A-Z]{${count}}$`), `expected a code like ${example}`)
    .default(example);

const fieldsSchema = z.object({
  PORT: wholeNumberSchema.max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webUrlSchema.optional(),
  DATA_DIR: z
    .string()
    .overwrite(folder => resolve(folder))
    .prefault('data'),
  DATABASE_URL: urlWithScheme(
    /^postgres(ql)?$/,
    'postgres://host/db',
  ).optional(),
  COUNTRY: lettersSchema(2, 'US'),
  CURRENCY: lettersSchema(3, 'USD'),
  RATE_LIMIT_FACTOR: z.coerce.number('expected a number').positive().default(1),
  TRUST_PROXY: z
    .union([wholeNumberSchema, z.stringbool().transform(Number), listSchema])
    .default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  OPERATOR_CONTACT: z.string().optional(),
  GOOGLE_CLIENT_IDS: listSchema,
  SMTP_URL: urlWithScheme(/^smtps?$/, 'smtps://user:secret@host').optional(),
  MAIL_FROM: z.string().optional(),
  S3_ENDPOINT: webUrlSchema.optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  NOMINATIM_URL: webUrlSchema.optional(),
  VALHALLA_URL: webUrlSchema.optional(),
  MAP_STYLE_URL: webUrlSchema.optional(),
  VITE_SENTRY_DSN: webUrlSchema.optional(),
  IOS_APP_IDS: listSchema,
  ANDROID_APP_IDS: listSchema,
  ANDROID_CERT_FINGERPRINTS: listSchema,
});

export type Settings = z.output<typeof fieldsSchema>;

/** Each setting, and those that must be set with it. */
const COMPANIONS: [keyof Settings, (keyof Settings)[]][] = [
  // Mailed links must never come from the Host header.
  ['SMTP_URL', ['PUBLIC_URL']],
  ['S3_ENDPOINT', ['S3_BUCKET']],
  ['S3_BUCKET', ['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']],
  ['ANDROID_APP_IDS', ['ANDROID_CERT_FINGERPRINTS']],
];

export function parseSettings(variables: NodeJS.ProcessEnv): Settings {
  const filledIn = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = fieldsSchema.safeParse(Object.fromEntries(filledIn));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new OperatorError(`Bad setting ${faults.join('; ')}.`);
  }

  const settings = parsed.data;
  for (const [name, companions] of COMPANIONS) {
    const missing = companions.filter(companion => !isSet(settings[companion]));
    if (isSet(settings[name]) && missing.length > 0) {
      throw new OperatorError(`${name} also needs ${missing.join(', ')}.`);
    }
  }
  return settings;
}

function isSet(value: Settings[keyof Settings]): boolean {
  return Array.isArray(value) ? value.length > 0 : value !== undefined;
}
