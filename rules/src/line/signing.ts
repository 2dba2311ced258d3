import { fieldRefusal } from '../refusal';
import { whyUnsigned, type Signature } from '../waiver';
import type { Draft } from './Draft';

export function requireSignature(draft: Draft, signature: Signature | undefined): void {
  const unsigned = whyUnsigned(draft.location.waiverText, signature);
  if (unsigned) throw fieldRefusal('signature', unsigned);
}

/**
 * Returns whether the signature was taken. It must be for today's text, and an entry's first
 * signature stands. It is kept apart from the entry, which goes out to every device.
 */
export function sign(draft: Draft, entryId: string, signature: Signature | undefined): boolean {
  const { waiverText } = draft.location;
  if (!signature || waiverText === '' || whyUnsigned(waiverText, signature)) return false;
  if (draft.entry(entryId).waiverSignedAt) return false;
  draft.update(entryId, { waiverPending: false, waiverSignedAt: draft.at });
  draft.changes.signatures.push({ entryId, waiverText, signature });
  return true;
}

/** Once a location has no waiver, nobody is held up for want of signing it. */
export function liftWaiver(draft: Draft): void {
  if (draft.location.waiverText !== '') return;
  for (const { id, waiverPending } of draft.allLive())
    if (waiverPending) draft.update(id, { waiverPending: false });
}
