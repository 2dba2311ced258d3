import { validateHeaderName, validateHeaderValue } from 'node:http';
import { stringify, unescape } from 'node:querystring';
import { isWeb } from '../settings';
import { profileError } from './loadProfile';
import { isScalar } from './payload';
import {
  compileFields,
  compileText,
  refuseTypedText,
  type Filler,
  type OutgoingText,
  type Surroundings,
} from './placeholders';
import type { SendProfile } from './profile';

export interface GatewayRequest {
  method: SendProfile['method'];
  origin: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

const CONTENT_TYPES = { form: 'application/x-www-form-urlencoded', json: 'application/json' };
/** The HTTP client sets these itself, and refuses a request that brings its own. */
const CLIENT_HEADERS = /^(content-length|transfer-encoding|connection|keep-alive|upgrade|expect)$/i;

/** Filled in at start-up to check the profile, and never sent. */
const SAMPLE: OutgoingText = { channel: 'sms', to: '+1', body: '', ref: 'ref', kind: 'ready' };

function compileUrl(template: string, field: string, around: Surroundings): Filler<URL> {
  refuseTypedText(template, field);
  // A leading {env:…} is the base of the address, and not a value within it.
  const fill = compileText(template, field, around, (value, leads) =>
    leads ? value : encodeURIComponent(value),
  );
  const sample = fill(SAMPLE);
  if (!URL.canParse(sample) || !isWeb(new URL(sample)))
    throw profileError(field, 'must be an http:// or https:// address');
  return (text) => new URL(fill(text));
}

function compileHeader(
  name: string,
  template: string,
  field: string,
  around: Surroundings,
): Filler {
  refuseTypedText(template, field);
  if (CLIENT_HEADERS.test(name)) throw profileError(field, 'is set by the server: leave it out');
  const fill = compileText(template, field, around);
  try {
    validateHeaderName(name);
    validateHeaderValue(name, fill(SAMPLE));
  } catch {
    throw profileError(field, 'has a character that a header cannot hold');
  }
  return fill;
}

/** A list of plain values repeats its key. Anything deeper goes as JSON. */
function urlEncode(fields: Record<string, unknown>): string {
  const flat = Object.entries(fields).map(([key, value]) => [
    key,
    [value ?? ''].flat().every(isScalar) ? value : JSON.stringify(value),
  ]);
  return stringify(Object.fromEntries(flat));
}

function basicLogin({ username, password }: URL): string {
  return `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}`;
}

/** Throws a `SettingsError` for whatever would keep a request from being made. */
export function compileRequest(
  send: SendProfile,
  field: string,
  around: Surroundings,
): Filler<GatewayRequest> {
  const { method, format } = send;
  const fillUrl = compileUrl(send.url, `${field}.url`, around);
  const ownHeaders = Object.entries(send.headers ?? {}).map(([name, template]) => ({
    name: name.toLowerCase(),
    fill: compileHeader(name, template, `${field}.headers.${name}`, around),
  }));
  const fillUsual = compileFields(send.fields, `${field}.fields`, around);
  const fillByKind = new Map(
    Object.entries(send.fieldsByKind ?? {}).map(([kind, fields = {}]) => [
      kind,
      compileFields(fields, `${field}.fieldsByKind.${kind}`, around),
    ]),
  );

  return (text) => {
    const url = fillUrl(text);
    const fields = (fillByKind.get(text.kind) ?? fillUsual)(text);
    const headers: GatewayRequest['headers'] = {};
    if (format !== 'query') headers['content-type'] = CONTENT_TYPES[format];
    if (url.username || url.password) headers.authorization = basicLogin(url);
    for (const { name, fill } of ownHeaders) headers[name] = fill(text);

    const request = { method, headers, origin: url.origin, path: url.pathname + url.search };
    if (format === 'query')
      return { ...request, path: `${request.path}${url.search ? '&' : '?'}${urlEncode(fields)}` };
    return { ...request, body: format === 'json' ? JSON.stringify(fields) : urlEncode(fields) };
  };
}
