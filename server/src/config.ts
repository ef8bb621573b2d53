import { z } from 'zod';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'must be an IP address, a CIDR range or "loopback"',
});

const diskConfigSchema = z.object({ STORAGE_DIRECTORY: z.string('must be set unless S3_BUCKET_URL is set').min(1) });

const s3ConfigSchema = z.object({
  STORAGE_DIRECTORY: z.undefined('must not be set together with S3_BUCKET_URL').optional(),
  S3_BUCKET_URL: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().min(1).default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  OCR_CONCURRENCY: z.coerce.number().int().min(1).max(4).default(1),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().min(1).optional(),
  AI_API_KEY: z.string().min(1).optional(),
  AI_CONTEXT_TOKENS: z.coerce.number().int().min(2048).default(4096),
  // Node's fetch waits at most 300 seconds for response headers.
  AI_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(290).default(180),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type S3Config = z.infer<typeof s3ConfigSchema>;

export type Config = z.infer<typeof configSchema> & (z.infer<typeof diskConfigSchema> | S3Config);

export class ConfigError extends Error {}

/** Validates environment variables. The error names each invalid variable and omits values, which can be secrets. */
function parseVariables<Output>(schema: z.ZodType<Output>, variables: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(variables: NodeJS.ProcessEnv): Config {
  const storageSchema = variables.S3_BUCKET_URL ? s3ConfigSchema : diskConfigSchema;
  const config = parseVariables(configSchema.and(storageSchema), variables);
  if (Boolean(config.AI_BASE_URL) !== Boolean(config.AI_MODEL)) {
    throw new ConfigError('Invalid configuration:\n  AI_BASE_URL and AI_MODEL must be set together');
  }
  return config;
}

/** For commands that use only the database. */
export function parseDatabaseConfig(variables: NodeJS.ProcessEnv) {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = configSchema.shape;
  return parseVariables(z.object({ DATABASE_URL, DATABASE_POOL_SIZE }), variables);
}
