export const apiKeys = `
CREATE TABLE api_keys (
  id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  name text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  ending text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz
);
CREATE INDEX api_keys_location ON api_keys (location_id);
`;
