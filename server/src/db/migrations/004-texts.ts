export const texts = `
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL,
  entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
  direction text NOT NULL CHECK (direction IN ('out', 'in')),
  kind text NOT NULL,
  channel text NOT NULL,
  body text NOT NULL,
  provider_id text,
  status text NOT NULL,
  failure text,
  fell_back boolean NOT NULL DEFAULT false,
  attempts integer NOT NULL DEFAULT 0,
  claimed_at timestamptz,
  send_after timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX messages_entry ON messages (entry_id, seq);
CREATE INDEX messages_provider ON messages (provider_id) WHERE provider_id IS NOT NULL;
`;
