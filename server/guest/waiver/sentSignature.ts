import { sentText, type SentForm } from '../form/state';

export const SIGNATURE_INPUTS = {
  strokes: 'signature.strokes',
  typedName: 'signature.typedName',
  waiverVersion: 'signature.waiverVersion',
} as const;

/** What is not JSON goes on as it came, for the schema to refuse. */
function readStrokes(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** A form's signature in the API's shape, unchecked. Undefined if the guest did not sign. */
export function signatureFromForm(sent: SentForm): object | undefined {
  const strokes = sentText(sent, SIGNATURE_INPUTS.strokes);
  const typedName = sentText(sent, SIGNATURE_INPUTS.typedName).trim();
  const waiverVersion = sent[SIGNATURE_INPUTS.waiverVersion];
  if (typedName) return { typedName, waiverVersion };
  return strokes ? { strokes: readStrokes(strokes), waiverVersion } : undefined;
}
