import { readFileSync } from 'node:fs';
import { STATUS_WORDS } from '@turnlark/rules/schemas/gateway';
import { ValidationError } from 'yup';
import { SettingsError, type Settings } from '../settings';
import { profileSchema, type GatewayProfile, type SendProfile } from './profile';

function describe(field: string | undefined, problem: string): string {
  return field ? `GATEWAY_PROFILE: ${field} ${problem}` : `GATEWAY_PROFILE ${problem}`;
}

/** Names the field and never its value, which may be a secret. */
export function profileError(field: string, problem: string): SettingsError {
  return new SettingsError(describe(field, problem));
}

function readJson(file: string): unknown {
  try {
    // Trimming also drops the byte order mark that some editors add.
    return JSON.parse(readFileSync(file, 'utf8').trim());
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code) throw profileError('', `names a file that cannot be read (${code})`);
    // The parser's own message may quote the file.
    throw profileError('', `is not valid JSON${/ at position \d+/.exec(message)?.[0] ?? ''}`);
  }
}

function readProfile(file: string): GatewayProfile {
  try {
    return profileSchema.validateSync(readJson(file), { strict: true, abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const problems = error.inner.map(({ path, type, message }) =>
      describe(path, type === 'nullable' ? 'must not be null' : message),
    );
    throw new SettingsError(problems.join('\n'));
  }
}

function plainJsonProfile(url: string): GatewayProfile {
  const send: SendProfile = {
    method: 'POST',
    url: url.replace(/[{}]/g, encodeURIComponent),
    format: 'json',
    fields: { channel: '{channel}', to: '{to}', body: '{body}', ref: '{ref}', kind: '{kind}' },
    id: 'providerId',
    status: { value: 'status', map: STATUS_WORDS },
  };
  return { sms: { send }, whatsapp: { send } };
}

/** GATEWAY_URL serves each channel that the file leaves out. */
export function loadProfile({
  gatewayUrl,
  gatewayProfile,
}: Pick<Settings, 'gatewayUrl' | 'gatewayProfile'>): GatewayProfile {
  return {
    ...(gatewayUrl && plainJsonProfile(gatewayUrl)),
    ...(gatewayProfile && readProfile(gatewayProfile)),
  };
}
