import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

export const settingsSchema = z.object({
  APP_SECRET: z
    .string(`must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`)
    .min(MIN_SECRET_LENGTH),
  DATABASE_URL: z
    .string('must be a URL such as postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host' })
    .default('smtp://localhost:25'),
  MAIL_FROM: z.string().default('Money Quests <no-reply@localhost>'),
  /** The addresses or CIDR ranges whose X-Forwarded-* headers are trusted, comma-separated. */
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'must be "loopback", or IP addresses or CIDR ranges separated by commas')
    .optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Treats an empty variable as unset. Throws an error with one line per invalid variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = schema.safeParse(Object.fromEntries(variables));
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(lines.join('\n'));
}
