import { isIP } from 'node:net';
import type { LevelWithSilent } from 'pino';
import * as yup from 'yup';

export interface Settings {
  databaseUrl: string;
  /** The base of every link, with no trailing slash. */
  publicUrl: string;
  secretKey: string;
  host: string;
  port: number;
  gatewayUrl?: string;
  /** The path of a file that describes the gateway of each channel. */
  gatewayProfile?: string;
  gatewayToken?: string;
  /** Private IP addresses and CIDR ranges that webhooks may reach. */
  webhookAllowAddresses: string[];
  smtp?: { url: string; from: string };
  openSignUp: boolean;
  /** How many reverse proxies stand in front, and so may name the client's address. */
  trustProxy: number;
  logLevel: LevelWithSilent;
}

/** Names each bad variable, and never its value. */
export class SettingsError extends Error {}

const SECRET_KEY_LENGTH = 16;
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'] as const;
const REQUIRED = 'is required';
const SENDER = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/;

function address(message: string, fits: (url: URL) => boolean): yup.StringSchema {
  return yup.string().test({
    message,
    skipAbsent: true,
    test: (text = '') => URL.canParse(text) && fits(new URL(text)),
  });
}

export function isWeb(url: URL): boolean {
  return url.protocol === 'http:' || url.protocol === 'https:';
}

function count(max: number, message: string): yup.NumberSchema {
  return yup.number().typeError(message).integer(message).min(0, message).max(max, message);
}

function listed(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

function isAddressOrRange(text: string): boolean {
  const [, ip = '', bits = '0'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const version = isIP(ip);
  return version !== 0 && Number(bits) <= (version === 4 ? 32 : 128);
}

const environmentSchema = yup.object({
  DATABASE_URL: yup
    .string()
    .required(REQUIRED)
    .matches(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  PUBLIC_URL: address(
    'must be an address with no path, such as https://line.example.com',
    (url) => isWeb(url) && url.href === `${url.origin}/`,
  ).required(REQUIRED),
  SECRET_KEY: yup
    .string()
    .required(`${REQUIRED}; make one with: openssl rand -hex 32`)
    .min(SECRET_KEY_LENGTH, `must have at least ${SECRET_KEY_LENGTH} characters`),
  HOST: yup.string().default('0.0.0.0'),
  PORT: count(65_535, 'must be a port number').default(3000),
  GATEWAY_URL: address('must be an http:// or https:// address', isWeb),
  GATEWAY_PROFILE: yup.string(),
  GATEWAY_TOKEN: yup.string(),
  WEBHOOK_ALLOW_ADDRESSES: yup.string().test({
    message: 'must list IP addresses or ranges, such as 192.168.1.20, 10.0.0.0/24',
    test: (text) => listed(text).every(isAddressOrRange),
  }),
  SMTP_URL: address(
    'must look like smtp://user:password@host:587, or start with smtps://',
    (url) => /^smtps?:$/.test(url.protocol) && url.hostname !== '',
  ),
  MAIL_FROM: yup
    .string()
    .matches(SENDER, 'must look like line@example.com or Name <line@example.com>')
    .when('SMTP_URL', ([url], from) => (url ? from.required(`${REQUIRED} with SMTP_URL`) : from)),
  OPEN_SIGN_UP: yup.boolean().typeError('must be true or false').default(false),
  TRUST_PROXY: count(10, 'must be the number of proxies in front, from 0 to 10').default(0),
  LOG_LEVEL: yup
    .string()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

export type Environment = Record<string, string | undefined>;

function validate(environment: Environment): yup.InferType<typeof environmentSchema> {
  // A variable that is set to nothing counts as unset.
  const given = Object.keys(environmentSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    return environmentSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof yup.ValidationError)) throw error;
    throw new SettingsError(
      error.inner.map(({ path, message }) => `${path} ${message}`).join('\n'),
    );
  }
}

export function readSettings(environment: Environment): Settings {
  const valid = validate(environment);
  return {
    databaseUrl: valid.DATABASE_URL,
    publicUrl: new URL(valid.PUBLIC_URL).origin,
    secretKey: valid.SECRET_KEY,
    host: valid.HOST,
    port: valid.PORT,
    gatewayUrl: valid.GATEWAY_URL,
    gatewayProfile: valid.GATEWAY_PROFILE,
    gatewayToken: valid.GATEWAY_TOKEN,
    webhookAllowAddresses: listed(valid.WEBHOOK_ALLOW_ADDRESSES),
    smtp:
      valid.SMTP_URL && valid.MAIL_FROM
        ? { url: valid.SMTP_URL, from: valid.MAIL_FROM }
        : undefined,
    openSignUp: valid.OPEN_SIGN_UP,
    trustProxy: valid.TRUST_PROXY,
    logLevel: valid.LOG_LEVEL,
  };
}
