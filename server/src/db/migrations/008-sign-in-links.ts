export const signInLinks = `
CREATE TABLE mailed_links (
  token_hash text PRIMARY KEY,
  code_hash text,
  -- Null when the address has no account: the same write is made, so that it takes as long.
  user_id text REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'reset')),
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX mailed_links_user ON mailed_links (user_id);
`;
