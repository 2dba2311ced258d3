import type { AuditEvent, Entry } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Table } from './columns';

const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

/** Models give a `Date` where the rules have an ISO string. */
type WithDates<Row> = {
  [Key in keyof Row]-?: Key extends 'at' | `${string}At`
    ? Date | Extract<Row[Key], null>
    : Row[Key];
};

/** Proof that a write with this idempotency key was already made. */
export interface Receipt {
  /** The location or account written to. */
  scope: string;
  key: string;
  /** A keyed hash of the request. */
  fingerprint: string;
  outcome: object;
}

export interface LineModels {
  Entry: Table<WithDates<Entry>>;
  Message: Table<WithDates<Message>>;
  AuditEvent: Table<WithDates<AuditEvent>>;
  Receipt: Table<Receipt>;
}

export function defineLineModels(sequelize: Sequelize): LineModels {
  return {
    Entry: sequelize.define('entry', {
      id: idColumn(),
      locationId: UUID,
      kind: TEXT,
      source: TEXT,
      status: TEXT,
      name: TEXT,
      phone: TEXT,
      partySize: INTEGER,
      channel: TEXT,
      fields: JSONB,
      notes: TEXT,
      ticket: INTEGER,
      priority: BOOLEAN,
      sortKey: DOUBLE,
      appointmentAt: DATE,
      dueAt: DATE,
      joinedAt: DATE,
      arrivedAt: DATE,
      notifiedAt: DATE,
      startedAt: DATE,
      servedAt: DATE,
      cancelledAt: DATE,
      extraTimeMin: INTEGER,
      quotedMin: DOUBLE,
      serviceMin: DOUBLE,
      picked: BOOLEAN,
      waiverPending: BOOLEAN,
      waiverSignedAt: DATE,
      lastMessageId: UUID,
      lastMessageStatus: TEXT,
      unreadReplies: INTEGER,
      linkTextedAt: DATE,
      closeSentAt: DATE,
      toldPosition: INTEGER,
      silent: BOOLEAN,
      remindAt: DATE,
      reminded: BOOLEAN,
      followUpAt: DATE,
      followUpOff: BOOLEAN,
      consentAt: DATE,
      optedOut: BOOLEAN,
      anonymized: BOOLEAN,
      guestToken: TEXT,
    }),
    Message: sequelize.define('message', {
      id: idColumn(),
      locationId: UUID,
      entryId: UUID,
      direction: TEXT,
      kind: TEXT,
      channel: TEXT,
      body: TEXT,
      providerId: TEXT,
      status: TEXT,
      failure: TEXT,
      fellBack: BOOLEAN,
      createdAt: DATE,
    }),
    AuditEvent: sequelize.define('auditEvent', {
      id: idColumn(),
      locationId: UUID,
      entryId: UUID,
      actor: TEXT,
      action: TEXT,
      detail: JSONB,
      at: DATE,
    }),
    Receipt: sequelize.define('receipt', {
      scope: { type: UUID, primaryKey: true },
      key: { type: TEXT, primaryKey: true },
      fingerprint: TEXT,
      outcome: JSONB,
    }),
  };
}
