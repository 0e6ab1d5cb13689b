import { DEFAULT_BUNDLE_ID } from '@foyerkey/protocol';
import { z } from 'zod';
import { DEFAULT_WEB_APP_DIRECTORY } from './paths';

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  pushGatewayUrl: string | undefined;
  iosBundleId: string;
  trustedProxyCount: number;
  allowedOrigins: string[];
  webAppDirectory: string;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const wholeNumberSchema = z.string().regex(/^\d+$/).transform(Number);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const originListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin)));

/** An empty setting is absent. The error omits the value, which may hold a password. */
function readSetting<Value>(env: Environment, name: string, expectation: string, schema: z.ZodType<Value>): Value {
  const text = env[name]?.trim() || undefined;
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(`${name} is ${text ? 'invalid' : 'not set'}: expected ${expectation}`);
  return result.data;
}

export function readDatabaseUrl(env: Environment): string {
  return readSetting(
    env,
    'DATABASE_URL',
    'postgres://user:password@host:5432/database',
    z.string().regex(/^postgres(ql)?:\/\//),
  );
}

export function readConfig(env: Environment): Config {
  return {
    databaseUrl: readDatabaseUrl(env),
    host: readSetting(
      env,
      'HOST',
      'an IP address or a host name',
      z.union([z.ipv6(), z.hostname()]).default('127.0.0.1'),
    ),
    port: readSetting(
      env,
      'PORT',
      'an integer from 0 to 65535',
      wholeNumberSchema.pipe(z.int().max(65_535)).default(3000),
    ),
    pushGatewayUrl: readSetting(env, 'PUSH_GATEWAY_URL', 'an http or https URL', httpUrlSchema.optional()),
    iosBundleId: readSetting(
      env,
      'IOS_BUNDLE_ID',
      'a bundle id',
      z
        .string()
        .regex(/^[\w.-]+$/)
        .default(DEFAULT_BUNDLE_ID),
    ),
    trustedProxyCount: readSetting(env, 'TRUSTED_PROXY_COUNT', 'an integer of 0 or more', wholeNumberSchema.default(0)),
    allowedOrigins: readSetting(
      env,
      'ALLOWED_ORIGINS',
      'comma-separated http or https origins',
      originListSchema.default([]),
    ),
    webAppDirectory: readSetting(env, 'WEB_APP_DIRECTORY', 'a path', z.string().default(DEFAULT_WEB_APP_DIRECTORY)),
    logLevel: readSetting(
      env,
      'LOG_LEVEL',
      `one of ${LOG_LEVELS.join(', ')}`,
      z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).default('info'),
    ),
  };
}
