import type { Tally } from '@turnlark/rules/line/tally';
import type { Location } from '@turnlark/rules/types/location';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Table } from './columns';

const { BOOLEAN, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface LocationRow extends Location {
  publicSlug: string;
  displayToken: string;
  /** This and `tally` belong to the line's write path. */
  revision: number;
  tally: Tally | null;
}

export interface LocationModels {
  Location: Table<LocationRow, 'id' | 'revision' | 'tally'>;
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
      publicSlug: TEXT,
      displayToken: TEXT,
      revision: INTEGER,
      tally: JSONB,
    }),
  };
}
