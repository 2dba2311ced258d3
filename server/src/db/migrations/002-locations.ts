export const locations = `
CREATE TABLE locations (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  tz text NOT NULL,
  country text NOT NULL,
  lat double precision,
  lng double precision,
  geofence_m integer NOT NULL,
  default_service_min double precision NOT NULL,
  long_term boolean NOT NULL,
  whatsapp_enabled boolean NOT NULL,
  joins_per_address integer NOT NULL,
  one_place_per_phone boolean NOT NULL,
  kiosk_pin text,
  retention_days integer,
  waiver_text text NOT NULL DEFAULT '',
  waiting_room_md text NOT NULL DEFAULT '',
  public_slug text NOT NULL UNIQUE,
  display_token text NOT NULL UNIQUE,
  getting_close_position integer NOT NULL DEFAULT 0,
  followup_delay_min integer,
  webhook_url text,
  webhook_secret text,
  revision integer NOT NULL DEFAULT 0,
  tally jsonb,
  created_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 50);
CREATE INDEX locations_account ON locations (account_id);

CREATE TABLE field_defs (
  id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  label text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'select', 'checkbox')),
  options text[] NOT NULL DEFAULT '{}',
  required boolean NOT NULL DEFAULT false,
  "order" integer NOT NULL,
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX field_defs_location ON field_defs (location_id);

CREATE TABLE templates (
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  kind text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (location_id, kind)
);
`;
