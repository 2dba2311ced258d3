import * as yup from 'yup';
import { problem, singleLine } from './parts';

const URL_LENGTH = 2_000;
const SECRET_LENGTH = 100;
/** Padded base64 of 24 bytes or more, as Standard Webhooks asks. */
const SECRET = /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;

function isWebAddress(text: string): boolean {
  try {
    return /^https?:\/\/[^\s/]\S*$/i.test(text) && new URL(text).hostname !== '';
  } catch {
    return false;
  }
}

const url = singleLine(URL_LENGTH).test({
  message: problem('webhookUrlInvalid'),
  test: (text) => !text || isWebAddress(text),
});

export const webhookSchema = yup.object({ url: url.required(problem('required')) });

/** A `WebhookEdit`, as part of a location's schema. */
export const webhookFields = {
  webhookUrl: url.transform((text: unknown) => (text === '' ? null : text)).nullable(),
  webhookSecret: singleLine(SECRET_LENGTH).matches(SECRET, {
    message: problem('webhookSecretInvalid'),
  }),
};
