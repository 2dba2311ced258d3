import type { ActionRequest, EntryEdit, NewEntry, SelfJoin } from '../schemas/entry';
import type { BulkRequest, DrawRequest, MoveRequest } from '../schemas/shift';
import type { MessageGuestsRequest } from '../schemas/texts';
import type { EntrySource, Instant } from '../types/entry';
import type { Skip } from '../types/line';
import type { MessageFailure } from '../types/message';
import type { ImportedGuest } from './importing';

export interface DeliveryReport {
  messageId: string;
  status: 'sent' | 'delivered' | 'failed' | 'skipped';
  providerId?: string;
  failure?: MessageFailure;
}

/** Everything that can happen to a line. Inputs have already passed their schema. */
export type Command =
  | { type: 'add'; input: NewEntry; source: EntrySource }
  | { type: 'selfJoin'; input: SelfJoin; source: EntrySource }
  /** Some of a file's guests. `readAt` is when the file was checked. */
  | { type: 'import'; guests: ImportedGuest[]; readAt: Instant; sendTexts: boolean }
  | { type: 'edit'; entryId: string; input: EntryEdit }
  | { type: 'act'; entryId: string; input: ActionRequest }
  | { type: 'move'; entryId: string; input: MoveRequest }
  | { type: 'bulk'; input: BulkRequest }
  | { type: 'draw'; input: DrawRequest }
  | { type: 'endDay' }
  /** The location's waiver was removed. */
  | { type: 'liftWaiver' }
  /** A guest's text, already matched to its entry. `ambiguous`: it could be meant for another. */
  | { type: 'reply'; entryId: string; body: string; ambiguous: boolean }
  | { type: 'message'; entryId: string; body: string }
  | { type: 'messageGuests'; input: MessageGuestsRequest }
  /** Brings entries that have one of these numbers into line with the stored opt-outs. */
  | { type: 'syncOptOut'; phones: string[]; entryIds: string[] }
  /** Sends the getting-close texts that are due. See `frontCheckFor`. */
  | { type: 'checkFront'; welcomedIds: string[] }
  | { type: 'textLink'; entryId: string }
  | { type: 'report'; reports: DeliveryReport[] }
  | { type: 'retryText'; messageId: string }
  /** Anonymizes some of the entries that are past the location's retention. */
  | { type: 'purge' }
  /** Anonymizes some of the entries with this number, live or ended. */
  | { type: 'erasePhone'; phone: string }
  /** Does whatever has come due. */
  | { type: 'tick' };

export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

/** What a command came to. It is kept as a retry receipt, so it holds no personal data. */
export interface Outcome {
  /** The entries the command was about. */
  entryIds: string[];
  /** A self-join that matched a place already held. Its link must not be shown. */
  repeated?: boolean;
  /** Of a bulk action, an import, a purge or an erasure. */
  done?: number;
  skips?: Skip[];
  /** Of a draw. */
  poolSize?: number;
}
