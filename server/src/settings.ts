import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const SECRET_RULE = `must be at least ${MIN_SECRET_LENGTH} random characters`;
const SENDER_RULE = 'must be the email address that sign-in codes come from';
const PROXY_RULE = 'must be comma-separated IP addresses or CIDR ranges';

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(list: string): boolean {
  return list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success);
}

function addressSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address like ${example}` });
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: addressSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/database'),
});

export const listenSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
});

export const serverSettingsSchema = listenSettingsSchema.extend({
  SMTP_URL: addressSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string(SENDER_RULE).includes('@', SENDER_RULE),
  AUTH_SECRET: z.string(SECRET_RULE).min(MIN_SECRET_LENGTH, SECRET_RULE),
  TRUST_PROXY: z.string().refine(isProxyList, PROXY_RULE).optional(),
});

/** Names every missing or wrong setting at once, and never its value, which may be a secret. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema): z.infer<Schema> {
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
  throw new Error(problems.join('\n'));
}
