import type { Tally } from '@turnlark/rules/line/tally';
import type { FieldDef, Location } from '@turnlark/rules/types/location';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Table } from './columns';

const { ARRAY, BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface LocationRow extends Location {
  publicSlug: string;
  displayToken: string;
  /** May hold a receiver's key, so only owners read it. */
  webhookUrl: string | null;
  /** This and `tally` belong to the line's write path. */
  revision: number;
  tally: Tally | null;
}

/** The model leaves out the PIN's hash and the webhook's secret, so that no read can carry them. */
export type StoredLocation = Omit<LocationRow, 'fields' | 'templates' | 'hasKioskPin'>;

export interface LocationModels {
  Location: Table<StoredLocation, 'id' | 'webhookUrl' | 'revision' | 'tally'>;
  FieldDef: Table<FieldDef & { locationId: string; order: number }>;
  Template: Table<{ locationId: string; kind: string; body: string }>;
}

export function defineLocationModels(sequelize: Sequelize): LocationModels {
  return {
    Location: sequelize.define('location', {
      id: idColumn(),
      accountId: UUID,
      name: TEXT,
      tz: TEXT,
      country: TEXT,
      lat: DOUBLE,
      lng: DOUBLE,
      geofenceM: INTEGER,
      defaultServiceMin: DOUBLE,
      longTerm: BOOLEAN,
      whatsappEnabled: BOOLEAN,
      gettingClosePosition: INTEGER,
      followupDelayMin: INTEGER,
      reminderBeforeMin: INTEGER,
      quietHours: JSONB,
      joinsPerAddress: INTEGER,
      onePlacePerPhone: BOOLEAN,
      checkInState: TEXT,
      waiverText: TEXT,
      waitingRoomMd: TEXT,
      hours: JSONB,
      cap: INTEGER,
      displayTicketsOnly: BOOLEAN,
      retentionDays: INTEGER,
      fieldsTightenedAt: DATE,
      archivedAt: DATE,
      publicSlug: TEXT,
      displayToken: TEXT,
      webhookUrl: TEXT,
      revision: INTEGER,
      tally: JSONB,
    }),
    FieldDef: sequelize.define('fieldDef', {
      locationId: { type: UUID, primaryKey: true },
      id: idColumn(),
      label: TEXT,
      type: TEXT,
      options: ARRAY(TEXT),
      required: BOOLEAN,
      order: INTEGER,
      archived: BOOLEAN,
    }),
    Template: sequelize.define('template', {
      locationId: { type: UUID, primaryKey: true },
      kind: { type: TEXT, primaryKey: true },
      body: TEXT,
    }),
  };
}
