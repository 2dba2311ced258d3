import { GATEWAY_STATUSES, type GatewayStatus } from '@turnlark/rules/schemas/gateway';
import { isRecord } from '@turnlark/rules/schemas/parts';
import { TEMPLATE_KINDS, type MessageKind } from '@turnlark/rules/types/message';
import * as yup from 'yup';
import { isScalar, type Conditions, type Path } from './payload';

const SENT_KINDS: MessageKind[] = [...TEMPLATE_KINDS, 'link', 'notice', 'custom'];
const REQUIRED = 'is required';
const CONDITIONS = 'must map paths to the values they may have, such as {"type": "message"}';

function isPath(value: unknown): value is Path {
  const paths = [value].flat();
  return paths.length > 0 && paths.every((each) => typeof each === 'string' && each !== '');
}

function isConditions(value: unknown): value is Conditions {
  const isExpected = (each: unknown): boolean => each === null || isScalar(each);
  return isRecord(value) && Object.values(value).flat().every(isExpected);
}

function isStatusMap(value: unknown): value is Record<string, GatewayStatus> {
  const statuses: readonly unknown[] = GATEWAY_STATUSES;
  return isRecord(value) && Object.values(value).every((each) => statuses.includes(each));
}

function isHeaders(value: unknown): value is Record<string, string> {
  return isRecord(value) && Object.values(value).every((each) => typeof each === 'string');
}

function isVerdict(value: unknown): value is Conditions | string {
  return typeof value === 'string' || isConditions(value);
}

/** Refuses unknown keys, since a misspelt one would otherwise be ignored in silence. */
function section<Shape extends yup.ObjectShape>(
  shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> {
  const known = Object.keys(shape);
  return yup
    .object(shape)
    .typeError('must be an object')
    .test((value, { path, createError }) => {
      const stray = Object.keys(value ?? {}).find((key) => !known.includes(key));
      if (stray === undefined) return true;
      const message = `is not one of ${known.join(', ')}`;
      return createError({ path: path ? `${path}.${stray}` : stray, message });
    });
}

function oneOf<Value extends string>(values: Value[]): yup.StringSchema<Value | undefined> {
  return text.oneOf(values, `must be one of ${values.join(', ')}`);
}

function between(min: number, max: number): yup.NumberSchema {
  const message = `must be a number from ${min} to ${max}`;
  return yup.number().typeError(message).min(min, message).max(max, message);
}

const text = yup.string().typeError('must be a string');
const path = yup.mixed(isPath).typeError('must be a path such as "data.id", or a list of paths');
const fields = yup.mixed(isRecord).typeError('must be an object');
const selection = { each: text, when: yup.mixed(isConditions).typeError(CONDITIONS) };
const statusWord = {
  value: path.required(REQUIRED),
  map: yup
    .mixed(isStatusMap)
    .typeError(`must map the gateway's words to ${GATEWAY_STATUSES.join(', ')}`)
    .required(REQUIRED),
};

const channelSchema = section({
  send: section({
    method: oneOf(['GET', 'POST', 'PUT']).required(REQUIRED),
    url: text.required(REQUIRED),
    headers: yup.mixed(isHeaders).typeError('must map names to strings'),
    format: oneOf(['query', 'form', 'json'])
      .required(REQUIRED)
      .test({
        message: 'must be query when the method is GET',
        test: (format, { parent }) =>
          format === 'query' || (parent as { method?: unknown }).method !== 'GET',
      }),
    fields: fields.required(REQUIRED),
    fieldsByKind: section(Object.fromEntries(SENT_KINDS.map((kind) => [kind, fields]))).optional(),
    ok: yup.mixed(isVerdict).typeError(`${CONDITIONS}, or be a regular expression`),
    id: path,
    status: section(statusWord).optional(),
    perSecond: between(0.1, 10_000),
  }).required(REQUIRED),
  inbound: section({
    ...selection,
    from: path.required(REQUIRED),
    body: path.required(REQUIRED),
    id: path,
  }).optional(),
  status: section({ ...selection, ...statusWord, id: path.required(REQUIRED) }).optional(),
  callback: section({
    allowGet: yup.boolean().typeError('must be true or false'),
    reply: section({
      type: text.matches(/^[\w.+-]+\/[\w.+-]+(;[ -~]*)?$/, 'must look like text/xml'),
      body: text.defined(REQUIRED),
    }).optional(),
    challenge: path,
  }).optional(),
});

export const profileSchema = section({
  sms: channelSchema.optional(),
  whatsapp: channelSchema.optional(),
}).test({
  message: 'must describe sms, whatsapp or both',
  test: (channels) => Object.keys(channels).length > 0,
});

export type ChannelProfile = yup.InferType<typeof channelSchema>;
export type SendProfile = ChannelProfile['send'];
export type CallbackProfile = Omit<ChannelProfile, 'send'>;
export type GatewayProfile = yup.InferType<typeof profileSchema>;
