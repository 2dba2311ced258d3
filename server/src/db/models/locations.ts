import type { Tally } from '@turnlark/rules/line/tally';
import type { FieldDef, Location } from '@turnlark/rules/types/location';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Table } from './columns';

const { ARRAY, BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface LocationRow extends Location {
  publicSlug: string;
  displayToken: string;
  /** This and `tally` belong to the line's write path. */
  revision: number;
  tally: Tally | null;
}

/** The model leaves out the kiosk PIN's hash, so that no read of a location can carry it. */
export type StoredLocation = Omit<LocationRow, 'fields' | 'templates' | 'hasKioskPin'>;

export interface LocationModels {
  Location: Table<StoredLocation, 'id' | 'revision' | 'tally'>;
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
