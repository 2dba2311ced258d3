export const invites = `
ALTER TABLE members ADD COLUMN chosen_at timestamptz;

-- A link outlives its member, so that it can say that it was withdrawn.
CREATE TABLE invite_links (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  member_id uuid REFERENCES members ON DELETE SET NULL,
  expires_at timestamptz NOT NULL,
  made_by uuid NOT NULL
);
CREATE INDEX invite_links_member ON invite_links (member_id);
`;
