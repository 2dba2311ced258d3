import * as yup from 'yup';
import { LIMITS } from '../limits';
import { SIGNATURE_BOX, whyUnsigned, type Signature, type Stroke } from '../waiver';
import type { SchemaContext } from './parse';
import { isRecord, problem, singleLine } from './parts';

const typedNameRule = singleLine(LIMITS.nameLength);

function isWithin(value: unknown, max: number): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= max;
}

function isStroke(stroke: unknown): stroke is Stroke {
  return (
    Array.isArray(stroke) &&
    stroke.every(
      (point: unknown) =>
        Array.isArray(point) &&
        point.length === 2 &&
        isWithin(point[0], SIGNATURE_BOX.width) &&
        isWithin(point[1], SIGNATURE_BOX.height),
    )
  );
}

function isSignature(sent: unknown): sent is Signature {
  if (!isRecord(sent)) return false;
  const { strokes, typedName, waiverVersion = '' } = sent;
  if (typeof waiverVersion !== 'string' || !/^[\w -]{0,64}$/.test(waiverVersion)) return false;
  if (strokes === undefined) return typeof typedName === 'string';
  // A stray tap on the pad is no signature.
  return Array.isArray(strokes) && strokes.every(isStroke) && strokes.flat().length > 1;
}

/** Keeps only a signature's own keys. An empty pad with a blank name is no signature at all. */
function tidy(sent: unknown): unknown {
  if (!isRecord(sent)) return sent === '' || sent === null ? undefined : sent;
  const { strokes, waiverVersion } = sent;
  const shown = waiverVersion ? { waiverVersion } : {};
  if (strokes && !(Array.isArray(strokes) && strokes.length === 0)) return { strokes, ...shown };
  const typedName =
    typeof sent.typedName === 'string' ? typedNameRule.cast(sent.typedName) : sent.typedName;
  return typedName ? { typedName, ...shown } : undefined;
}

export const optionalSignature = yup
  .mixed(isSignature)
  .transform(tidy)
  .typeError(problem('signatureInvalid'))
  .test((signature, { createError }) => {
    if (!signature) return true;
    if ('typedName' in signature && signature.typedName.length > LIMITS.nameLength)
      return createError({ message: problem('tooLong', { max: LIMITS.nameLength }) });
    return (
      JSON.stringify(signature).length <= LIMITS.signatureBytes ||
      createError({ message: problem('signatureTooLarge', { max: LIMITS.signatureBytes / 1000 }) })
    );
  });

/** Needed wherever the context has a waiver. */
export const guestSignature = optionalSignature.test((signature, { options, createError }) => {
  const context: SchemaContext = options.context ?? {};
  const unsigned = whyUnsigned(context.waiverText ?? '', signature);
  return !unsigned || createError({ message: problem(unsigned) });
});
