import * as yup from 'yup';
import { LIMITS } from '../limits';
import { examplePhone, normalizePhone } from '../phones';
import { ENTRY_ACTIONS, ENTRY_STATUSES, LIVE_STATUSES } from '../types/entry';
import type { Country } from '../types/location';
import { CHANNELS } from '../types/message';
import { answers } from './answers';
import type { SchemaContext } from './parse';
import {
  choice,
  flag,
  isoTime,
  isRecord,
  multiLine,
  problem,
  rawText,
  singleLine,
  uuid,
  wholeNumber,
} from './parts';
import { guestSignature, optionalSignature } from './signature';

const NOT_A_MOBILE = '';

function countryOf(context: SchemaContext | undefined): Country {
  return context?.country ?? 'US';
}

/** Gives E.164. With `noPhone` ticked beside it, whatever was typed is ignored. */
function phone({ required }: { required: boolean }): yup.StringSchema {
  return rawText()
    .transform(
      (value: unknown, _sent: unknown, _schema: unknown, options: { context?: SchemaContext }) =>
        typeof value === 'string'
          ? (normalizePhone(value, countryOf(options.context)) ?? NOT_A_MOBILE)
          : (value ?? NOT_A_MOBILE),
    )
    .test((value, { parent, options, createError }) => {
      const { noPhone } = parent as { noPhone?: boolean };
      if (value || noPhone || (value === undefined && !required)) return true;
      const example = examplePhone(countryOf(options.context));
      return createError({ message: problem('phoneInvalid', { example }) });
    });
}

const name = singleLine(LIMITS.nameLength);
const partySize = wholeNumber(1, LIMITS.partySize);
const channel = choice(CHANNELS);

const staffDetails = {
  noPhone: flag(),
  signature: optionalSignature,
  notes: multiLine(LIMITS.notesLength),
  appointmentAt: isoTime(),
  /** When the edit was made, if it waited in a device's queue. */
  madeAt: isoTime(),
  /** How old the device's copy of the custom fields was. Offline, it misses changes to them. */
  formAt: isoTime(),
};

export const selfJoinSchema = yup.object({
  phone: phone({ required: true }),
  name: name.default(''),
  partySize: partySize.default(1),
  channel,
  fields: answers({ edit: false }),
  signature: guestSignature,
});

const optionalDetails = { id: uuid(), channel, ...staffDetails };

/** Many JSON libraries write a detail that was left out as null. */
function withoutNullOptions(sent: unknown): unknown {
  if (!isRecord(sent)) return sent;
  return Object.fromEntries(
    Object.entries(sent).filter(([key, value]) => value !== null || !(key in optionalDetails)),
  );
}

export const newEntrySchema = selfJoinSchema.shape(optionalDetails).transform(withoutNullOptions);

export const entryEditSchema = yup.object({
  phone: phone({ required: false }),
  name,
  partySize,
  channel,
  fields: answers({ edit: true }),
  followUpOff: flag(),
  ...staffDetails,
});

export const actionSchema = yup.object({
  action: choice(ENTRY_ACTIONS).required(problem('required')),
  expectedStatus: choice(ENTRY_STATUSES),
  /** Lets two devices tap Notify again at once and send one text. */
  expectedNotifiedAt: isoTime(),
  /** Makes Restore an Undo: the status that the guest had before their visit was ended. */
  restoreTo: choice(LIVE_STATUSES),
  madeAt: isoTime(),
});

export const entryListSchema = yup.object({
  view: choice(['line', 'done']).default('line'),
  cursor: singleLine(100),
  /** Narrows the history by name, phone or ticket. */
  search: singleLine(LIMITS.nameLength),
});

export type SelfJoin = yup.InferType<typeof selfJoinSchema>;
export type NewEntry = yup.InferType<typeof newEntrySchema>;
export type EntryEdit = yup.InferType<typeof entryEditSchema>;
export type ActionRequest = yup.InferType<typeof actionSchema>;
