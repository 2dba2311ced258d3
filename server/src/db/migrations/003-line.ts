export const line = `
CREATE TABLE guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  phone_e164 text NOT NULL,
  name text NOT NULL,
  last_fields jsonb NOT NULL DEFAULT '{}',
  visit_count integer NOT NULL DEFAULT 0,
  anonymized boolean NOT NULL DEFAULT false,
  UNIQUE (account_id, phone_e164)
);

CREATE TABLE entries (
  id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  guest_id uuid REFERENCES guests ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('walkin', 'appointment')),
  source text NOT NULL,
  status text NOT NULL CHECK (
    status IN ('waiting', 'notified', 'confirmed', 'serving', 'served', 'cancelled', 'no_show')
  ),
  name text NOT NULL,
  phone text,
  party_size integer NOT NULL,
  channel text NOT NULL DEFAULT 'sms',
  fields jsonb NOT NULL DEFAULT '{}',
  notes text NOT NULL DEFAULT '',
  ticket integer,
  priority boolean NOT NULL DEFAULT false,
  sort_key double precision NOT NULL,
  appointment_at timestamptz,
  due_at timestamptz,
  joined_at timestamptz,
  arrived_at timestamptz,
  notified_at timestamptz,
  started_at timestamptz,
  served_at timestamptz,
  cancelled_at timestamptz,
  ended_at timestamptz(3) GENERATED ALWAYS AS (coalesce(served_at, cancelled_at)) STORED,
  extra_time_min integer NOT NULL DEFAULT 0,
  quoted_min double precision,
  service_min double precision,
  waiver_pending boolean NOT NULL DEFAULT false,
  waiver_signed_at timestamptz,
  waiver_sig_path text,
  last_message_id uuid,
  last_message_status text,
  unread_replies integer NOT NULL DEFAULT 0,
  link_texted_at timestamptz,
  close_sent_at timestamptz,
  remind_at timestamptz,
  follow_up_at timestamptz,
  follow_up_off boolean NOT NULL DEFAULT false,
  consent_at timestamptz,
  opted_out boolean NOT NULL DEFAULT false,
  anonymized boolean NOT NULL DEFAULT false,
  guest_token text UNIQUE,
  ranked boolean GENERATED ALWAYS AS (
    status IN ('waiting', 'notified', 'confirmed') AND joined_at IS NOT NULL
  ) STORED,
  wake_at timestamptz GENERATED ALWAYS AS (least(
    CASE WHEN status IN ('waiting', 'notified', 'confirmed') THEN least(due_at, remind_at) END,
    follow_up_at
  )) STORED,
  created_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 90);
CREATE INDEX entries_rank ON entries (location_id, priority, sort_key, id) WHERE ranked;
CREATE INDEX entries_ended ON entries (location_id, ended_at, id);
CREATE INDEX entries_started ON entries (location_id, started_at, id) WHERE service_min IS NOT NULL;
CREATE INDEX entries_wake ON entries (wake_at) WHERE wake_at IS NOT NULL;
CREATE INDEX entries_phone ON entries (phone, location_id) WHERE phone IS NOT NULL;
CREATE INDEX entries_guest ON entries (guest_id) WHERE guest_id IS NOT NULL;

CREATE TABLE signatures (
  entry_id uuid PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
  waiver_text text NOT NULL,
  signature jsonb NOT NULL
);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  entry_id uuid REFERENCES entries ON DELETE CASCADE,
  actor text NOT NULL,
  action text NOT NULL,
  detail jsonb,
  at timestamptz NOT NULL
);
CREATE INDEX audit_events_entry ON audit_events (entry_id, location_id);

CREATE TABLE receipts (
  scope uuid NOT NULL,
  key text NOT NULL,
  fingerprint text NOT NULL,
  outcome jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (scope, key)
);
`;
