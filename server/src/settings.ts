import Joi from 'joi';

export interface Settings {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  HOST: string;
  PORT: number;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES?: string;
  METRICS_HOST: string;
  /** Metrics are off when this is unset. */
  METRICS_PORT?: number;
  GATEWAY_URL: string;
  GATEWAY_API_KEY: string;
  GATEWAY_TIMEOUT_MS: number;
  AGENCY_EVENT_SECRET: string;
  AGENCY_TIME_ZONE: string;
  TOKEN_SECRET: string;
  /** 32 bytes in hexadecimal. */
  FILE_ENCRYPTION_KEY: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  RECORD_MAX_AGE_SECONDS: number;
  LOG_LEVEL: string;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const secretSchema = Joi.string()
  .min(32)
  .custom((secret: string, helpers) =>
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS
      ? secret
      : helpers.message({ custom: '{{#label}} is weak; generate it with `openssl rand -hex 32`' }),
  )
  .required();

const gatewayUrlSchema = Joi.string()
  .uri({ scheme: ['http', 'https'] })
  .custom((text: string, helpers) => {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname)
      ? text.replace(/\/$/, '')
      : helpers.message({ custom: '{{#label}} must use https unless its host is loopback' });
  })
  .required();

const settingsSchema = Joi.object<Settings>({
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .message('{{#label}} must start with postgres://')
    .required(),
  DATABASE_POOL_SIZE: Joi.number().integer().min(4).default(10),
  HOST: Joi.string().default('127.0.0.1'),
  PORT: Joi.number().port().default(4000),
  TRUSTED_PROXIES: Joi.string().empty(''),
  METRICS_HOST: Joi.string().default('127.0.0.1'),
  METRICS_PORT: Joi.number().port().empty(''),
  GATEWAY_URL: gatewayUrlSchema,
  GATEWAY_API_KEY: secretSchema,
  // The maximum stays below the app's 15 s request timeout.
  GATEWAY_TIMEOUT_MS: Joi.number().integer().min(100).max(14_000).default(12_000),
  AGENCY_EVENT_SECRET: secretSchema,
  AGENCY_TIME_ZONE: Joi.string()
    .custom(
      (timeZone: string) => Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
    )
    .default('Australia/Sydney'),
  TOKEN_SECRET: secretSchema,
  FILE_ENCRYPTION_KEY: secretSchema.hex().length(64),
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_FROM: Joi.string().email({ tlds: false }).required(),
  RECORD_MAX_AGE_SECONDS: Joi.number().integer().min(1).default(300),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

/** Validates `environment`; throws one error that names every missing or invalid setting. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const { value, error } = settingsSchema.validate(environment, {
    abortEarly: false,
    stripUnknown: true,
  });
  if (error) {
    throw new Error(`Invalid settings: ${error.message}`);
  }
  return value;
}
