import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import type { Stroke } from './signatureShape';
import type { Instant } from './types/entry';

export { SIGNATURE_BOX, type Stroke } from './signatureShape';

const VERSION_LENGTH = 16;

export type Signature = ({ typedName: string } | { strokes: Stroke[] }) & {
  /** Of the text that was shown. Left out, the signature is for the current text. */
  waiverVersion?: string;
};

export interface SignedWaiver {
  /** As it read when it was signed. */
  waiverText: string;
  signature: Signature;
  signedAt: Instant;
}

export function waiverVersion(waiverText: string): string {
  return bytesToHex(sha256(utf8ToBytes(waiverText))).slice(0, VERSION_LENGTH);
}

/** Why this leaves the waiver unsigned. Null if it signs it, or if there is no waiver. */
export function whyUnsigned(
  waiverText: string,
  signature: Signature | undefined,
): 'signatureNeeded' | 'waiverChanged' | null {
  if (waiverText === '') return null;
  if (!signature) return 'signatureNeeded';
  const shown = signature.waiverVersion;
  return shown && shown !== waiverVersion(waiverText) ? 'waiverChanged' : null;
}
